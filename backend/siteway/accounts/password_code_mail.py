"""Generates the codes of pending PasswordCode rows and mails them."""

import logging
import string
import time
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from siteway.accounts.constants import INVITATION_CODE_LIFETIME, PASSWORD_CODE_LENGTH, RESET_CODE_LIFETIME
from siteway.accounts.models import PasswordCode, User, UserStatus
from siteway.core.company_time import format_date_time
from siteway.core.mail import EmailDeferredError, send_email

logger = logging.getLogger(__name__)

SEND_RETRY_DELAY = timedelta(minutes=1)
# Shorter than the task's period, so the invitations of a large import do not occupy every worker.
RUN_TIMEOUT_S = 25


def hash_code(user: User, code: str) -> str:
    """The hash is keyed with SECRET_KEY, because an unkeyed hash of a few digits is reversed by brute force."""
    return salted_hmac("siteway.password_code", f"{user.id}:{user.password}:{code}", algorithm="sha256").hexdigest()


def send_pending_codes() -> None:
    deadline = time.monotonic() + RUN_TIMEOUT_S
    while time.monotonic() < deadline and (password_code := claim_pending_code()):
        try:
            send_code(password_code.email)
        except EmailDeferredError as error:
            logger.warning("Deferred a password code for %s: %s", SEND_RETRY_DELAY, error)
            continue
        except OSError as error:
            logger.warning("Could not send a password code; retrying after %s: %r", SEND_RETRY_DELAY, error)
            return
        # A request that arrived during the send has changed next_send_at, and stays pending.
        PasswordCode.objects.filter(email=password_code.email, next_send_at=password_code.next_send_at).update(
            next_send_at=None
        )


@transaction.atomic
def claim_pending_code() -> PasswordCode | None:
    """Lease one pending row for SEND_RETRY_DELAY. Newest first, so a reset does not wait behind an import."""
    now = timezone.now()
    password_code = (
        PasswordCode.objects.select_for_update(skip_locked=True)
        .filter(next_send_at__lte=now)
        .order_by("send_attempt_count", "-requested_at")
        .first()
    )
    if password_code:
        password_code.next_send_at = now + SEND_RETRY_DELAY
        password_code.send_attempt_count += 1
        password_code.save()
    return password_code


def send_code(email: str) -> None:
    user = User.objects.filter(email=email, is_active=True).first()
    if user is None:
        return
    is_invitation = user.status == UserStatus.INVITED
    code = get_random_string(PASSWORD_CODE_LENGTH, string.digits)
    expires_at = timezone.now() + (INVITATION_CODE_LIFETIME if is_invitation else RESET_CODE_LIFETIME)
    PasswordCode.objects.filter(email=email).update(
        code_hash=hash_code(user, code), expires_at=expires_at, failed_attempt_count=0
    )
    if is_invitation:
        send_invitation_email(user, code, expires_at)
    else:
        send_reset_email(user, code, expires_at)


def send_invitation_email(user: User, code: str, expires_at: datetime) -> None:
    body = (
        f"Hello {user.first_name},\n\n"
        "You now have an account on Siteway, your company's app for rides, loads and inspections.\n\n"
        f"Open the app, tap “Forgot password?” and use this code with {user.email} to choose your password:\n\n"
        f"{code}\n\n"
        f"It works once, until {format_date_time(expires_at)}. You can ask for a new one on the same screen."
    )
    send_email(recipient=user.email, subject="Welcome to Siteway", body=body)


def send_reset_email(user: User, code: str, expires_at: datetime) -> None:
    body = (
        f"Hello {user.first_name},\n\n"
        "Enter this code in the Siteway app to choose a new password:\n\n"
        f"{code}\n\n"
        f"It works once, until {format_date_time(expires_at)}. "
        "If you did not ask for it, ignore this email: your password has not changed."
    )
    send_email(recipient=user.email, subject="Your Siteway password code", body=body)
