from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.token_blacklist.models import BlacklistedToken, OutstandingToken

from siteway.accounts.models import PasswordCode, SignInThrottle, User
from siteway.accounts.services.password_codes import authenticate_with_code
from siteway.accounts.services.sign_in import TokenPair, authenticate_with_throttle, issue_tokens
from siteway.core.errors import RuleViolationError


def reset_credentials(users: Sequence[User]) -> None:
    """Blacklist the refresh tokens of `users`, cancel their password codes and clear their failed sign-ins."""
    token_ids = OutstandingToken.objects.filter(user__in=users, blacklistedtoken=None).values_list("id", flat=True)
    BlacklistedToken.objects.bulk_create(
        [BlacklistedToken(token_id=token_id) for token_id in token_ids], ignore_conflicts=True
    )
    emails = [user.email for user in users]
    PasswordCode.objects.filter(email__in=emails).update(code_hash="", next_send_at=None)
    SignInThrottle.objects.filter(email__in=emails).update(failure_timestamps=[])


def replace_own_password(user: User, password: str) -> TokenPair:
    """Sign `user` out everywhere, and return the tokens that keep the calling app signed in."""
    user.set_password(password)
    user.last_login = timezone.now()
    with transaction.atomic():
        user.save(update_fields=["password", "last_login"])
        reset_credentials([user])
        return issue_tokens(user)


def set_password_with_code(*, email: str, code: str, password: str) -> TokenPair:
    with transaction.atomic():
        if user := authenticate_with_code(email=email, code=code):
            return replace_own_password(user, password)
    # Raised after the commit, so that the failed attempt stays counted.
    raise RuleViolationError(
        "invalid_code", "This code is not right or no longer works. Check it, or ask for a new one.", field="code"
    )


def change_password(*, user: User, current_password: str, new_password: str) -> TokenPair:
    if authenticate_with_throttle(email=user.email, password=current_password) is None:
        raise RuleViolationError("wrong_password", "This is not your current password.", field="current_password")
    return replace_own_password(user, new_password)
