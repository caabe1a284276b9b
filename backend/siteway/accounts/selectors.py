from uuid import UUID

from siteway.accounts.models import PrivacyNotice, User
from siteway.core.errors import AccessDeniedError


def get_current_privacy_notice() -> PrivacyNotice:
    return PrivacyNotice.objects.latest("version")


def get_planner_hub_id(planner: User) -> UUID:
    if planner.hub_id is None:
        raise AccessDeniedError("hub_required", "You have no hub yet. Ask an administrator to give you one.")
    return planner.hub_id
