from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet

from siteway.accounts.models import HAS_NO_PASSWORD, USER_SEARCH_FIELDS, PrivacyNotice, User, UserStatus
from siteway.core.errors import AccessDeniedError
from siteway.core.roles import Role
from siteway.locations.models import Location

# The filter equivalent of User.status.
FILTER_BY_USER_STATUS: dict[str, Q] = {
    UserStatus.ACTIVE: Q(is_active=True) & ~HAS_NO_PASSWORD,
    UserStatus.INVITED: Q(is_active=True) & HAS_NO_PASSWORD,
    UserStatus.INACTIVE: Q(is_active=False),
}


def get_current_privacy_notice() -> PrivacyNotice:
    return PrivacyNotice.objects.latest("version")


def get_planner_hub_id(planner: User) -> UUID:
    if planner.hub_id is None:
        raise AccessDeniedError("hub_required", "You have no hub yet. Ask an administrator to give you one.")
    return planner.hub_id


def list_users(
    *,
    search: str = "",
    role: str | None = None,
    hub_id: UUID | None = None,
    status: str | None = None,
    is_active: bool | None = None,
) -> QuerySet[User]:
    """List the users who have each word of `search` in their name, email address or employee number."""
    users = User.objects.select_related("hub").prefetch_related(
        Prefetch("locations", Location.objects.order_by("name"))
    )
    for word in search.split():
        users = users.filter(Q(*((f"{field}__icontains", word) for field in USER_SEARCH_FIELDS), _connector=Q.OR))
    if role:
        users = users.filter(roles__contains=[role])
    if hub_id:
        users = users.filter(hub_id=hub_id)
    if status:
        users = users.filter(FILTER_BY_USER_STATUS[status])
    if is_active is not None:
        users = users.filter(is_active=is_active)
    return users.order_by("name", "id")


def list_active_administrators() -> QuerySet[User]:
    return User.objects.filter(is_active=True, roles__contains=[Role.ADMINISTRATOR]).order_by("id")


def count_users(users: QuerySet[User]) -> dict[str, int]:
    """Separate counts each read an index, whereas one aggregate would read the whole table."""
    return {
        "active_count": users.filter(is_active=True).count(),
        "invited_count": users.filter(FILTER_BY_USER_STATUS[UserStatus.INVITED]).count(),
        "inactive_count": users.filter(is_active=False).count(),
    }
