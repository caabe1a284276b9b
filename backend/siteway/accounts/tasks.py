from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from siteway.accounts.constants import FAILED_SIGN_IN_WINDOW
from siteway.accounts.models import PasswordCode, SignInThrottle
from siteway.accounts.password_code_mail import send_pending_codes


@shared_task
def send_pending_password_codes() -> None:
    send_pending_codes()


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    call_command("flushexpiredtokens")
    SignInThrottle.objects.filter(updated_at__lt=now - FAILED_SIGN_IN_WINDOW).delete()
    PasswordCode.objects.filter(next_send_at=None, expires_at__lt=now, request_count_resets_at__lt=now).delete()
