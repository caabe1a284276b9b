from functools import partial
from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.journeys import selectors
from siteway.journeys.models import Journey
from siteway.journeys.serializers.inputs import (
    JourneyAssignmentSerializer,
    JourneyCancellationSerializer,
    JourneyCreateSerializer,
    JourneyDraftSerializer,
    JourneyQuerySerializer,
)
from siteway.journeys.serializers.outputs import JourneyCountsSerializer, JourneySerializer, JourneySummarySerializer
from siteway.journeys.services import dispatch, drafts, progress
from siteway.journeys.services.socket_events import RESERVATION_TOPICS


class JourneyView(ApiView):
    def build_journey_response(self, journey_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
        journey = selectors.get_visible_journey(journey_id=journey_id, user=self.user)
        return Response(JourneySerializer(journey, context={"user": self.user}).data, status=status_code)


class JourneyListView(JourneyView):
    @endpoint(
        "list_journeys",
        roles=[Role.PLANNER],
        topics=[Topic.JOURNEYS],
        query=JourneyQuerySerializer,
        response=JourneySummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The hub's journeys. `search` matches the reference, plate, driver, cargo and locations."""
        journeys = selectors.list_journeys(planner=self.user, **self.parse_query(JourneyQuerySerializer))
        return self.build_page_response(journeys, JourneySummarySerializer)

    @endpoint(
        "create_journey",
        roles=[Role.PLANNER],
        topics=[Topic.JOURNEYS],
        body=JourneyCreateSerializer,
        response=JourneySerializer,
    )
    def post(self, request: Request) -> Response:
        """Create a draft with 1 to 50 segments."""
        values = self.parse_body(JourneyCreateSerializer)
        status_code = self.create_once(Journey, partial(drafts.create_draft, planner=self.user), values)
        return self.build_journey_response(values["record_id"], status_code)


class JourneyCountsView(ApiView):
    @endpoint("get_journey_counts", roles=[Role.PLANNER], topics=[Topic.JOURNEYS], response=JourneyCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(JourneyCountsSerializer(selectors.count_journeys(self.user)).data)


class AssignedJourneyListView(ApiView):
    @endpoint(
        "list_assigned_journeys",
        roles=[Role.DRIVER, Role.CLERK],
        topics=[Topic.JOURNEYS],
        response=JourneySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The caller's open journeys as a driver or clerk, and those closed in the last 24 hours, for offline use."""
        return self.build_page_response(selectors.list_assigned_journeys(self.user), JourneySerializer)


class JourneyDetailView(JourneyView):
    @endpoint(
        "get_journey",
        roles=[Role.PLANNER, Role.DRIVER, Role.CLERK],
        topics=[Topic.JOURNEYS],
        response=JourneySerializer,
    )
    def get(self, request: Request, journey_id: UUID) -> Response:
        return self.build_journey_response(journey_id)

    @endpoint(
        "update_journey",
        roles=[Role.PLANNER],
        topics=[Topic.JOURNEYS],
        body=JourneyDraftSerializer,
        response=JourneySerializer,
    )
    def put(self, request: Request, journey_id: UUID) -> Response:
        """Replace a draft, whose segments get new ids. The stored values are accepted again after it is sent."""
        drafts.replace_draft(journey_id=journey_id, planner=self.user, **self.parse_body(JourneyDraftSerializer))
        return self.build_journey_response(journey_id)

    @endpoint("discard_journey", roles=[Role.PLANNER], topics=[Topic.JOURNEYS])
    def delete(self, request: Request, journey_id: UUID) -> Response:
        """Discard a draft."""
        drafts.discard_draft(journey_id=journey_id, planner=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class JourneySendView(JourneyView):
    @endpoint(
        "send_journey", roles=[Role.PLANNER], topics=[Topic.JOURNEYS, *RESERVATION_TOPICS], response=JourneySerializer
    )
    def post(self, request: Request, journey_id: UUID) -> Response:
        dispatch.send_journey(journey_id=journey_id, planner=self.user)
        return self.build_journey_response(journey_id)


class JourneyReassignView(JourneyView):
    @endpoint(
        "reassign_journey",
        roles=[Role.PLANNER],
        topics=[Topic.JOURNEYS, *RESERVATION_TOPICS],
        body=JourneyAssignmentSerializer,
        response=JourneySerializer,
    )
    def post(self, request: Request, journey_id: UUID) -> Response:
        values = self.parse_body(JourneyAssignmentSerializer)
        dispatch.reassign_journey(journey_id=journey_id, planner=self.user, **values)
        return self.build_journey_response(journey_id)


class JourneyCancelView(JourneyView):
    @endpoint(
        "cancel_journey",
        roles=[Role.PLANNER],
        topics=[Topic.JOURNEYS, *RESERVATION_TOPICS],
        body=JourneyCancellationSerializer,
        response=JourneySerializer,
    )
    def post(self, request: Request, journey_id: UUID) -> Response:
        values = self.parse_body(JourneyCancellationSerializer)
        dispatch.cancel_journey(journey_id=journey_id, planner=self.user, **values)
        return self.build_journey_response(journey_id)


class JourneyReviewView(JourneyView):
    @endpoint("review_journey", roles=[Role.PLANNER], topics=[Topic.JOURNEYS], response=JourneySerializer)
    def post(self, request: Request, journey_id: UUID) -> Response:
        """Clear is_review_required. The flags stay."""
        progress.review_journey(journey_id=journey_id, planner=self.user)
        return self.build_journey_response(journey_id)
