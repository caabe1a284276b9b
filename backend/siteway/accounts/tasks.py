from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from siteway.accounts.constants import FAILED_SIGN_IN_WINDOW
from siteway.accounts.models import SignInThrottle


@shared_task
def delete_expired_credentials() -> None:
    call_command("flushexpiredtokens")
    SignInThrottle.objects.filter(updated_at__lt=timezone.now() - FAILED_SIGN_IN_WINDOW).delete()
