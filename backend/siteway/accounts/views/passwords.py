from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.serializers.passwords import (
    PasswordChangeSerializer,
    PasswordCodeRecipientSerializer,
    PasswordCodeRedemptionSerializer,
)
from siteway.accounts.serializers.sign_in import TokenPairSerializer
from siteway.accounts.services.password_codes import request_password_code
from siteway.accounts.services.passwords import change_password, set_password_with_code
from siteway.core.endpoint import endpoint
from siteway.core.roles import ALL_ROLES
from siteway.core.topics import Topic
from siteway.core.views import ApiView, PublicApiView


class PasswordCodeRequestView(PublicApiView):
    @endpoint("request_password_code", roles=[], topics=[Topic.AUTH], body=PasswordCodeRecipientSerializer)
    def post(self, request: Request) -> Response:
        """Answers the same whether or not an account has the address. A new code replaces the previous one."""
        request_password_code(**self.parse_body(PasswordCodeRecipientSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordCodeRedemptionView(PublicApiView):
    @endpoint(
        "set_password_with_code",
        roles=[],
        topics=[Topic.AUTH],
        body=PasswordCodeRedemptionSerializer,
        response=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        tokens = set_password_with_code(**self.parse_body(PasswordCodeRedemptionSerializer))
        return Response(TokenPairSerializer(tokens).data)


class PasswordChangeView(ApiView):
    @endpoint(
        "change_password",
        roles=ALL_ROLES,
        topics=[Topic.AUTH],
        body=PasswordChangeSerializer,
        response=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Revokes every earlier token, so the app must store the pair in the reply."""
        tokens = change_password(user=self.user, **self.parse_body(PasswordChangeSerializer))
        return Response(TokenPairSerializer(tokens).data)
