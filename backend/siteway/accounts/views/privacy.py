from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.selectors import get_current_privacy_notice
from siteway.accounts.serializers.privacy import (
    PrivacyAcknowledgementSerializer,
    PrivacyNoticePublicationSerializer,
    PrivacyNoticeSerializer,
)
from siteway.accounts.services.privacy import acknowledge_privacy_notice, publish_privacy_notice
from siteway.core.endpoint import endpoint
from siteway.core.roles import ALL_ROLES, Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView


class PrivacyNoticeView(ApiView):
    permission_classes = [IsAuthenticated]

    @endpoint("get_privacy_notice", roles=ALL_ROLES, topics=[Topic.PRIVACY], response=PrivacyNoticeSerializer)
    def get(self, request: Request) -> Response:
        return Response(PrivacyNoticeSerializer(get_current_privacy_notice()).data)


class PrivacyAcknowledgementView(ApiView):
    permission_classes = [IsAuthenticated]

    @endpoint(
        "acknowledge_privacy_notice",
        roles=ALL_ROLES,
        topics=[Topic.PRIVACY, Topic.PROFILE],
        body=PrivacyAcknowledgementSerializer,
        response=PrivacyNoticeSerializer,
    )
    def post(self, request: Request) -> Response:
        acknowledge_privacy_notice(user=self.user, **self.parse_body(PrivacyAcknowledgementSerializer))
        return Response(PrivacyNoticeSerializer(get_current_privacy_notice()).data)


class PrivacyNoticePublicationView(ApiView):
    @endpoint(
        "publish_privacy_notice",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.PRIVACY, Topic.PROFILE],
        body=PrivacyNoticePublicationSerializer,
        response=PrivacyNoticeSerializer,
    )
    def post(self, request: Request) -> Response:
        notice = publish_privacy_notice(publisher=self.user, **self.parse_body(PrivacyNoticePublicationSerializer))
        return Response(PrivacyNoticeSerializer(notice).data)
