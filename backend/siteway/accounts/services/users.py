"""The rules for a user record. The validators run no query, so the import calls them for every row."""

from collections.abc import Collection, Sequence
from copy import copy
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from siteway.accounts.models import User, UserStatus
from siteway.accounts.selectors import list_active_administrators
from siteway.accounts.services.password_codes import queue_password_codes
from siteway.accounts.services.passwords import reset_credentials
from siteway.accounts.tasks import send_pending_password_codes
from siteway.core.errors import RuleViolationError
from siteway.core.jobs import enqueue_on_commit
from siteway.core.roles import Role
from siteway.core.saving import assign_fields, save_unique
from siteway.locations.models import Location
from siteway.locations.selectors import get_chosen_hub, get_chosen_locations
from siteway.locations.services import validate_hub_choice

FIELD_BY_CONSTRAINT = {"user_email_unique": "email", "user_employee_number_unique": "employee_number"}


class UserChange(NamedTuple):
    user: User
    # None for a new user.
    previous: User | None

    @property
    def is_invitation_due(self) -> bool:
        was_invited = self.previous and self.previous.is_active and self.previous.email == self.user.email
        return self.user.status == UserStatus.INVITED and not was_invited

    @property
    def is_sign_out_due(self) -> bool:
        return self.previous is not None and (not self.user.is_active or self.user.password != self.previous.password)

    def is_role_lost(self, role: Role) -> bool:
        return self.previous is not None and self.previous.can_act_as(role) and not self.user.can_act_as(role)


def validate_user(user: User, previous: User | None) -> None:
    if user.can_act_as(Role.PLANNER) and user.hub is None:
        raise RuleViolationError("hub_required", "A planner needs a hub.", field="hub_id")
    validate_hub_choice(user.hub, previous_hub_id=previous.hub_id if previous else None)


def validate_added_locations(locations: Collection[Location]) -> None:
    if inactive_names := sorted(location.name for location in locations if not location.is_active):
        message = f"{inactive_names[0]} is not in use. Choose another site."
        raise RuleViolationError("location_unavailable", message, field="location_ids")


def validate_administrator_remains(changes: Sequence[UserChange], administrators: Collection[User]) -> None:
    """`administrators` are the active administrators before `changes`."""
    demoted_users = [change.user for change in changes if change.is_role_lost(Role.ADMINISTRATOR)]
    has_successor = any(change.user.can_act_as(Role.ADMINISTRATOR) for change in changes)
    if demoted_users and not has_successor and set(administrators) <= set(demoted_users):
        raise RuleViolationError(
            "last_administrator",
            "Siteway needs one active administrator. Give someone else that role first.",
            field="roles" if demoted_users[0].is_active else "is_active",
        )


def lock_administrators() -> list[User]:
    """Lock these before any other user, so that two administrators cannot demote each other concurrently."""
    return list(list_active_administrators().select_for_update(no_key=True))


def update_credentials(changes: Sequence[UserChange]) -> None:
    reset_credentials([change.user for change in changes if change.is_sign_out_due])
    queue_password_codes([change.user.email for change in changes if change.is_invitation_due])


def save_user(
    change: UserChange, *, password: str | None = None, location_ids: list[UUID] | None = None, **values: Any
) -> None:
    user = change.user
    assign_fields(user, values)
    user.hub = get_chosen_hub(user.hub_id) if user.hub_id else None
    validate_user(user, change.previous)
    if password is not None:
        user.set_password(password)
    save_unique(user, FIELD_BY_CONSTRAINT)
    if location_ids is not None:
        locations = get_chosen_locations(location_ids)
        validate_added_locations(set(locations) - set(user.locations.all()))
        user.locations.set(locations)
    update_credentials([change])
    if change.is_invitation_due:
        enqueue_on_commit(send_pending_password_codes)


@transaction.atomic
def create_user(*, record_id: UUID, **values: Any) -> None:
    """Create a user, who is invited by email unless `values` has a password."""
    user = User(id=record_id)
    user.set_unusable_password()
    save_user(UserChange(user, previous=None), **values)


@transaction.atomic
def update_account(*, user_id: UUID, changes: dict[str, Any]) -> UserChange:
    """Call this through fleet.administration.users.update_user, which also handles a driver's planned work."""
    administrators = lock_administrators()
    previous = get_object_or_404(User.objects.select_for_update(no_key=True), id=user_id)
    change = UserChange(copy(previous), previous)
    save_user(change, **changes)
    validate_administrator_remains([change], administrators)
    return change
