from django.db.models import Exists, OuterRef, Subquery
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import Token
from rest_framework_simplejwt.utils import get_md5_hash_password

from siteway.accounts.models import PrivacyAcknowledgement, PrivacyNotice, User

CURRENT_PRIVACY_VERSION = Subquery(PrivacyNotice.objects.order_by("-version").values("version")[:1])

# Built once, because every API call runs this query.
AUTHENTICATED_USERS = User.objects.filter(is_active=True).annotate(
    has_accepted_privacy_notice=Exists(
        PrivacyAcknowledgement.objects.filter(user=OuterRef("id"), notice=CURRENT_PRIVACY_VERSION)
    )
)


def get_token_user(token: Token) -> User:
    """Load the active user of `token`. A password change revokes all earlier tokens."""
    try:
        user = AUTHENTICATED_USERS.get(id=token[api_settings.USER_ID_CLAIM])
    except User.DoesNotExist as error:
        raise AuthenticationFailed("The token's user is missing or inactive.") from error
    if token.get(api_settings.REVOKE_TOKEN_CLAIM) != get_md5_hash_password(user.password):
        raise AuthenticationFailed("The token predates a password change.")
    return user


def has_accepted_privacy_notice(token_user: User) -> bool:
    """Read the annotation on a user that get_token_user returned."""
    return bool(vars(token_user)["has_accepted_privacy_notice"])


class AccessTokenAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_token_user(validated_token)


class AccessTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "siteway.accounts.authentication.AccessTokenAuthentication"
