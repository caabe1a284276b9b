"""fleet.administration serves /users/:id, because an update can affect a driver's planned work."""

from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.models import User
from siteway.accounts.selectors import count_users, list_users
from siteway.accounts.serializers.users import (
    UserCountsSerializer,
    UserCreateSerializer,
    UserQuerySerializer,
    UserSerializer,
)
from siteway.accounts.services.password_codes import resend_invitation
from siteway.accounts.services.users import create_user
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView


class UserListView(ApiView):
    @endpoint(
        "list_users",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.USERS],
        query=UserQuerySerializer,
        response=UserSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        return self.build_page_response(list_users(**self.parse_query(UserQuerySerializer)), UserSerializer)

    @endpoint(
        "create_user",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.USERS, Topic.AVAILABILITY],
        body=UserCreateSerializer,
        response=UserSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(UserCreateSerializer)
        status_code = self.create_once(User, create_user, values)
        return Response(UserSerializer(list_users().get(id=values["record_id"])).data, status=status_code)


class UserCountsView(ApiView):
    @endpoint(
        "get_user_counts",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.USERS],
        query=UserQuerySerializer,
        response=UserCountsSerializer,
    )
    def get(self, request: Request) -> Response:
        users = list_users(**self.parse_query(UserQuerySerializer))
        return Response(UserCountsSerializer(count_users(users)).data)


class InvitationView(ApiView):
    @endpoint("resend_invitation", roles=[Role.ADMINISTRATOR], topics=[Topic.USERS])
    def post(self, request: Request, user_id: UUID) -> Response:
        resend_invitation(user_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
