"""An audience is a filter on User. Combine audiences with `|`.

It is resolved from the database for each event, so a deactivated user or one who lost the role receives nothing,
even on a socket that is still open.
"""

from uuid import UUID

from django.db.models import Q

from siteway.accounts.models import User
from siteway.core.roles import Role


def select_role(role: Role) -> Q:
    return Q(roles__contains=[role])


def select_users(role: Role, *user_ids: UUID) -> Q:
    return select_role(role) & Q(id__in=user_ids)


def select_hub_planners(hub_id: UUID) -> Q:
    return select_role(Role.PLANNER) & Q(hub_id=hub_id)


def resolve_audience(audience: Q) -> list[User]:
    return list(User.objects.filter(audience, is_active=True).only("password", "roles", "hub_id"))
