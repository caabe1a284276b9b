from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password

from siteway.accounts.models import User
from siteway.accounts.selectors import list_active_administrators
from siteway.accounts.serializers.users import UserUpdateSerializer
from siteway.accounts.services.users import (
    UserChange,
    lock_administrators,
    update_credentials,
    validate_added_locations,
    validate_administrator_remains,
    validate_user,
)
from siteway.accounts.tasks import send_pending_password_codes
from siteway.core.errors import RuleViolationError
from siteway.core.jobs import enqueue_on_commit
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.fleet.administration.users import announce_user_changes, list_work_losing_driver
from siteway.imports.cells import BooleanCell, ChoiceListCell, HubCell, IdentifierCell, LocationListCell, TextCell
from siteway.imports.columns import ACTIVE_COLUMN, Column
from siteway.imports.importers.base import Importer
from siteway.imports.planned_rows import PlannedRow

NAME_COLUMN = Column(
    header="Name",
    field="name",
    cell_type=TextCell(),
    description="The full name, with the first name first.",
    example="Amara Okoye",
    aliases=["Full name", "Employee name"],
)
EMAIL_COLUMN = Column(
    header="Email",
    field="email",
    cell_type=TextCell(),
    description="The address to sign in with. A new user's invitation goes to it.",
    example="amara.okoye@example.com",
    aliases=["Email address", "Work email"],
)


class UserImporter(Importer[User]):
    model = User
    serializer_class = UserUpdateSerializer
    topics = [Topic.USERS]
    key_column = Column(
        header="Employee number",
        field="employee_number",
        cell_type=IdentifierCell(),
        description="A user who already has this number is updated.",
        example="00123",
        aliases=["Employee no", "Employee ID", "Staff number"],
    )
    label_columns = [NAME_COLUMN, key_column]
    columns = [
        key_column,
        NAME_COLUMN,
        EMAIL_COLUMN,
        Column(
            header="Roles",
            field="roles",
            cell_type=ChoiceListCell(Role),
            description=f"One or more of: {', '.join(map(str, Role.labels))}.",
            example="Employee, Driver",
            aliases=["Role"],
        ),
        Column(
            header="Hub",
            field="hub_id",
            cell_type=HubCell(),
            description="The name of a hub, which a planner needs. An empty cell means no hub.",
            example="North Hub",
            aliases=["Hub name"],
        ),
        Column(
            header="Sites",
            field="location_ids",
            cell_type=LocationListCell(),
            description="The names of the locations where a loading clerk works. An empty cell means none.",
            example="Pipe Yard; Main Gate",
            aliases=["Locations", "Clerk sites"],
        ),
        Column(
            header="Commute entitled",
            field="is_commute_entitled",
            cell_type=BooleanCell(),
            description="Yes or No. If it is empty, a new user is not entitled and an existing one stays as they are.",
            example="Yes",
            aliases=["Is commute entitled", "Commute entitlement"],
        ),
        ACTIVE_COLUMN,
    ]

    def __init__(self) -> None:
        self.location_ids_by_user_id: defaultdict[UUID, set[UUID]] = defaultdict(set)
        for user_id, location_id in User.locations.through.objects.values_list("user_id", "location_id"):
            self.location_ids_by_user_id[user_id].add(location_id)
        super().__init__()

    @classmethod
    def lock_records(cls, record_ids: Sequence[UUID | None]) -> None:
        lock_administrators()
        super().lock_records(record_ids)

    def get_stored_value(self, record: User, field: str) -> Any:
        return self.location_ids_by_user_id[record.id] if field == "location_ids" else getattr(record, field)

    def validate_row(self, row: PlannedRow[User]) -> None:
        user = row.record
        user.hub = self.references.hubs.record_by_id[user.hub_id] if user.hub_id else None
        validate_user(user, row.previous)
        if location_ids := row.changed_values.get("location_ids"):
            added_ids = set(location_ids) - self.location_ids_by_user_id[user.id]
            validate_added_locations([self.references.locations.record_by_id[location_id] for location_id in added_ids])

    def review_rows(self, rows: Sequence[PlannedRow[User]]) -> None:
        self.refuse_duplicate_emails(rows)
        self.refuse_loss_of_last_administrator(rows)
        work_counts = Counter(reservation.driver_id for reservation in list_work_losing_driver(list_changes(rows)))
        for row in rows:
            row.affected_work_count = work_counts[row.record.id]

    def refuse_duplicate_emails(self, rows: Sequence[PlannedRow[User]]) -> None:
        """A stored address stays taken even if its row changes it, because the unique constraint is not deferred."""
        owner_by_email = {user.email: f"{user.name} ({user.employee_number})" for user in self.record_by_key.values()}
        for row in rows:
            email = row.changed_values.get("email")
            if email in owner_by_email:
                row.add_error(EMAIL_COLUMN, f"{owner_by_email[email]} already has this email address.")
            elif email:
                owner_by_email[email] = f"Row {row.source.number}"

    def refuse_loss_of_last_administrator(self, rows: Sequence[PlannedRow[User]]) -> None:
        try:
            validate_administrator_remains(list_changes(rows), list_active_administrators())
        except RuleViolationError as error:
            for row in rows:
                if UserChange(row.record, row.previous).is_role_lost(Role.ADMINISTRATOR):
                    row.add_error(self.get_column(error.field), error.message)

    def save_batch(self, rows: Sequence[PlannedRow[User]]) -> None:
        unusable_password = make_password(None)
        for row in rows:
            if row.previous is None:
                row.record.password = unusable_password
        super().save_batch(rows)
        replace_locations([row for row in rows if "location_ids" in row.changed_values])
        update_credentials(list_changes(rows))

    def announce_changes(self, rows: Sequence[PlannedRow[User]]) -> None:
        announce_user_changes(list_changes(rows))
        enqueue_on_commit(send_pending_password_codes)


def list_changes(rows: Sequence[PlannedRow[User]]) -> list[UserChange]:
    return [UserChange(row.record, row.previous) for row in rows if row.is_saved]


def replace_locations(rows: Sequence[PlannedRow[User]]) -> None:
    link_model = User.locations.through
    link_model.objects.filter(user__in=[row.previous for row in rows if row.previous]).delete()
    link_model.objects.bulk_create(
        link_model(user_id=row.record.id, location_id=location_id)
        for row in rows
        for location_id in row.changed_values["location_ids"]
    )
