from contextlib import suppress
from dataclasses import dataclass

from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken
from rest_framework_simplejwt.tokens import RefreshToken

from siteway.accounts.authentication import get_token_user
from siteway.accounts.constants import FAILED_SIGN_IN_WINDOW, MAX_FAILED_SIGN_IN_COUNT
from siteway.accounts.models import SignInThrottle, User
from siteway.core.errors import RateLimitError, UnauthenticatedError


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def issue_tokens(user: User) -> TokenPair:
    refresh_token = RefreshToken.for_user(user)
    # simplejwt stores the encoded token, which anyone with a backup could use. Its blacklist needs only the jti.
    OutstandingToken.objects.filter(jti=refresh_token["jti"]).update(token="")
    return TokenPair(access=str(refresh_token.access_token), refresh=str(refresh_token))


def sign_in(*, email: str, password: str) -> TokenPair:
    user = authenticate_with_throttle(email=email, password=password)
    if user is None:
        raise UnauthenticatedError("invalid_credentials", "The email or password is not right.")
    User.objects.filter(id=user.id).update(last_login=timezone.now())
    return issue_tokens(user)


@transaction.atomic
def authenticate_with_throttle(*, email: str, password: str) -> User | None:
    """Limit attempts by account, because many employees share one IP address.

    The row lock makes concurrent attempts count one after another.
    """
    now = timezone.now()
    throttle, _ = SignInThrottle.objects.select_for_update().get_or_create(email=email)
    recent_failures = [
        failed_at for failed_at in throttle.failure_timestamps if failed_at > now - FAILED_SIGN_IN_WINDOW
    ]
    if len(recent_failures) >= MAX_FAILED_SIGN_IN_COUNT:
        raise RateLimitError("too_many_sign_ins", "Too many failed attempts. Try again in 15 minutes.")
    user = authenticate(email=email, password=password)
    throttle.failure_timestamps = [] if user else [*recent_failures, now]
    throttle.save()
    return user


def parse_refresh_token(refresh: str) -> RefreshToken:
    return RefreshToken(refresh)  # type: ignore[arg-type]  # simplejwt annotates the encoded string as Token.


def refresh_access_token(*, refresh: str) -> str:
    try:
        refresh_token = parse_refresh_token(refresh)
    except TokenError as error:
        raise AuthenticationFailed(str(error)) from error
    get_token_user(refresh_token)
    return str(refresh_token.access_token)


def sign_out(*, refresh: str) -> None:
    # An expired or blacklisted token is already signed out.
    with suppress(TokenError):
        parse_refresh_token(refresh).blacklist()
