"""Invitations and "Forgot password" share one code for each email address."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from siteway.accounts.constants import CODE_REQUEST_WINDOW, MAX_CODE_ATTEMPT_COUNT, MAX_CODE_REQUEST_COUNT
from siteway.accounts.models import PasswordCode, User, UserStatus
from siteway.accounts.password_code_mail import hash_code
from siteway.accounts.tasks import send_pending_password_codes
from siteway.core.errors import RateLimitError, RuleViolationError
from siteway.core.jobs import enqueue_on_commit


def queue_password_codes(emails: Sequence[str]) -> None:
    now = timezone.now()
    PasswordCode.objects.bulk_create(
        [PasswordCode(email=email, requested_at=now, next_send_at=now) for email in emails],
        update_conflicts=True,
        unique_fields=["email"],
        update_fields=["requested_at", "next_send_at", "send_attempt_count"],
    )


@transaction.atomic
def request_password_code(*, email: str) -> None:
    password_code, _ = PasswordCode.objects.select_for_update().get_or_create(email=email)
    now = timezone.now()
    if password_code.request_count_resets_at <= now:
        password_code.request_count = 0
        password_code.request_count_resets_at = now + CODE_REQUEST_WINDOW
    if password_code.request_count >= MAX_CODE_REQUEST_COUNT:
        raise RateLimitError(
            "too_many_code_requests", "Too many codes were asked for. Use the latest one, or try again in an hour."
        )
    password_code.request_count += 1
    password_code.save()
    queue_password_codes([email])
    enqueue_on_commit(send_pending_password_codes)


def resend_invitation(*, user_id: UUID) -> None:
    user = get_object_or_404(User, id=user_id)
    if user.status == UserStatus.INACTIVE:
        raise RuleViolationError("user_inactive", f"Reactivate {user.name} before you send an invitation.")
    if user.status == UserStatus.ACTIVE:
        raise RuleViolationError("user_has_password", f"{user.name} already has a password.")
    request_password_code(email=user.email)


def authenticate_with_code(*, email: str, code: str) -> User | None:
    """Return the locked user if `code` is valid. Otherwise count the attempt, which the caller must commit."""
    user = User.objects.select_for_update(no_key=True).filter(email=email, is_active=True).first()
    # Attempts are counted for every address, so the same queries run with and without an account.
    password_code, _ = PasswordCode.objects.select_for_update().get_or_create(email=email)
    if password_code.failed_attempt_count >= MAX_CODE_ATTEMPT_COUNT:
        return None
    is_current = password_code.expires_at > timezone.now()
    if user and is_current and constant_time_compare(password_code.code_hash, hash_code(user, code)):
        return user
    password_code.failed_attempt_count += 1
    password_code.save()
    return None
