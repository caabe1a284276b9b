from siteway.accounts.models import PrivacyAcknowledgement, User
from siteway.accounts.selectors import get_current_privacy_notice
from siteway.core.errors import RuleViolationError


def acknowledge_privacy_notice(*, user: User, version: int) -> None:
    notice = get_current_privacy_notice()
    if version != notice.version:
        raise RuleViolationError("privacy_version_outdated", "The notice has just changed. Read the new version.")
    PrivacyAcknowledgement.objects.get_or_create(user=user, notice=notice)
