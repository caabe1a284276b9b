from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from siteway.accounts.services.users import UserChange, update_account
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.fleet.models import Reservation
from siteway.fleet.planned_work import ASSIGNMENT_TOPICS, describe_work, notify_planners, select_planners_and_drivers
from siteway.notifications.audiences import select_role
from siteway.notifications.events import publish_change


@transaction.atomic
def update_user(*, user_id: UUID, changes: dict[str, Any]) -> None:
    announce_user_changes([update_account(user_id=user_id, changes=changes)])


def list_work_losing_driver(changes: Sequence[UserChange]) -> list[Reservation]:
    former_drivers = [change.user for change in changes if change.is_role_lost(Role.DRIVER)]
    return list(Reservation.objects.filter(driver__in=former_drivers).select_related("driver").order_by("starts_at"))


def announce_user_changes(changes: Sequence[UserChange]) -> None:
    reservations = list_work_losing_driver(changes)
    for reservation in reservations:
        driver = reservation.driver
        cause = "They no longer have the driver role" if driver.is_active else "Their account was deactivated"
        notify_planners(
            reservation,
            title=f"{driver.name} can no longer drive",
            body=f"{cause}, so {describe_work(reservation)} needs another driver.",
        )
    signed_in_ids = [change.user.id for change in changes if change.user.last_login]
    publish_change(topics=ASSIGNMENT_TOPICS, audience=select_planners_and_drivers(reservations))
    publish_change(topics=[Topic.PROFILE], audience=Q(id__in=signed_in_ids))
    publish_change(topics=[Topic.USERS], audience=select_role(Role.ADMINISTRATOR))
