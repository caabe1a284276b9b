from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.serializers.sign_in import (
    AccessTokenSerializer,
    ProfileSerializer,
    RefreshTokenSerializer,
    SignInSerializer,
    TokenPairSerializer,
)
from siteway.accounts.services.sign_in import refresh_access_token, sign_in, sign_out
from siteway.core.endpoint import endpoint
from siteway.core.roles import ALL_ROLES
from siteway.core.topics import Topic
from siteway.core.views import ApiView, PublicApiView


class SignInView(PublicApiView):
    @endpoint("sign_in", roles=[], topics=[Topic.AUTH], body=SignInSerializer, response=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        return Response(TokenPairSerializer(sign_in(**self.parse_body(SignInSerializer))).data)


class RefreshView(PublicApiView):
    @endpoint(
        "refresh_access_token",
        roles=[],
        topics=[Topic.AUTH],
        body=RefreshTokenSerializer,
        response=AccessTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        access = refresh_access_token(**self.parse_body(RefreshTokenSerializer))
        return Response(AccessTokenSerializer({"access": access}).data)


class SignOutView(PublicApiView):
    @endpoint("sign_out", roles=[], topics=[Topic.AUTH], body=RefreshTokenSerializer)
    def post(self, request: Request) -> Response:
        sign_out(**self.parse_body(RefreshTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(ApiView):
    # The app reads the profile to learn that the privacy notice is still to be accepted.
    permission_classes = [IsAuthenticated]

    @endpoint("get_profile", roles=ALL_ROLES, topics=[Topic.PROFILE], response=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(self.user).data)
