from functools import partial
from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.commute_requests.constants import MAX_OPEN_REQUEST_COUNT
from siteway.commute_requests.models import CommuteRequest
from siteway.commute_requests.serializers import CommuteRequestCreateSerializer
from siteway.commute_requests.services import create_request
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.trips.selectors.requests import get_request_detail, list_open_request_details, list_scoped_requests
from siteway.trips.serializers.planning import ReasonSerializer
from siteway.trips.serializers.requests import (
    CommuteRequestDetailSerializer,
    CommuteRequestQuerySerializer,
    CommuteRequestSerializer,
    OpenRequestsSerializer,
)
from siteway.trips.services.cancellation import cancel_request
from siteway.trips.services.events import RESERVATION_TOPICS

REQUEST_ROLES = [Role.REQUESTOR, Role.PLANNER]


class RequestApiView(ApiView):
    def build_request_response(self, request_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
        commute_request = get_request_detail(request_id=request_id, user=self.user)
        return Response(CommuteRequestDetailSerializer(commute_request).data, status=status_code)


class RequestListView(RequestApiView):
    @endpoint(
        "list_requests",
        roles=REQUEST_ROLES,
        topics=[Topic.REQUESTS],
        query=CommuteRequestQuerySerializer,
        response=CommuteRequestSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        commute_requests = list_scoped_requests(user=self.user, **self.parse_query(CommuteRequestQuerySerializer))
        return self.build_page_response(commute_requests, CommuteRequestSerializer)

    @endpoint(
        "create_request",
        roles=[Role.REQUESTOR],
        topics=[Topic.REQUESTS],
        body=CommuteRequestCreateSerializer,
        response=CommuteRequestDetailSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(CommuteRequestCreateSerializer)
        status_code = self.create_once(CommuteRequest, partial(create_request, requestor=self.user), values)
        return self.build_request_response(values["record_id"], status_code)


class OpenRequestsView(ApiView):
    @endpoint("list_open_requests", roles=[Role.REQUESTOR], topics=[Topic.REQUESTS], response=OpenRequestsSerializer)
    def get(self, request: Request) -> Response:
        content = {"requests": list_open_request_details(self.user), "max_open_request_count": MAX_OPEN_REQUEST_COUNT}
        return Response(OpenRequestsSerializer(content).data)


class RequestDetailView(RequestApiView):
    @endpoint("get_request", roles=REQUEST_ROLES, topics=[Topic.REQUESTS], response=CommuteRequestDetailSerializer)
    def get(self, request: Request, request_id: UUID) -> Response:
        return self.build_request_response(request_id)


class RequestCancelView(RequestApiView):
    @endpoint(
        "cancel_request",
        roles=REQUEST_ROLES,
        topics=[*RESERVATION_TOPICS, Topic.ANALYTICS],
        body=ReasonSerializer,
        response=CommuteRequestDetailSerializer,
    )
    def post(self, request: Request, request_id: UUID) -> Response:
        """A planner needs a reason, and can also cancel a request that is in progress."""
        cancel_request(request_id=request_id, user=self.user, **self.parse_body(ReasonSerializer))
        return self.build_request_response(request_id)
