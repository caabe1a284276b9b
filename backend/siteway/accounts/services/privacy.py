from django.db import transaction

from siteway.accounts.models import PrivacyAcknowledgement, PrivacyNotice, User
from siteway.accounts.selectors import get_current_privacy_notice
from siteway.core.errors import ConflictError, RuleViolationError


def acknowledge_privacy_notice(*, user: User, version: int) -> None:
    notice = get_current_privacy_notice()
    if version != notice.version:
        raise RuleViolationError("privacy_version_outdated", "The notice has just changed. Read the new version.")
    PrivacyAcknowledgement.objects.get_or_create(user=user, notice=notice)


@transaction.atomic
def publish_privacy_notice(*, publisher: User, version: int, text: str) -> PrivacyNotice:
    """Publish `text` as `version`, which is also the idempotency key of the call."""
    next_version = get_current_privacy_notice().version + 1
    if version > next_version:
        raise RuleViolationError("privacy_version_skipped", f"The next version is {next_version}.", field="version")
    notice, _ = PrivacyNotice.objects.get_or_create(version=version, defaults={"text": text})
    if notice.text != text:
        raise ConflictError(
            "privacy_version_taken", f"Version {version} was just published with other text. Read it first."
        )
    # Without this, the publisher's next call, including a retry of this one, would be refused.
    PrivacyAcknowledgement.objects.get_or_create(user=publisher, notice=notice)
    return notice
