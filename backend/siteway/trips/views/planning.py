from functools import partial
from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.selectors import get_planner_hub_id
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.trips.models import Trip
from siteway.trips.selectors.board import get_live_board
from siteway.trips.selectors.proposals import get_trip_proposal
from siteway.trips.selectors.scores import compute_hub_driver_score
from siteway.trips.selectors.trips import list_hub_trips
from siteway.trips.serializers.planning import (
    DriverScoreSerializer,
    ReasonSerializer,
    TripAssignmentSerializer,
    TripCreateSerializer,
    TripDraftSerializer,
    TripPlanSerializer,
    TripProposalSerializer,
    TripQuerySerializer,
)
from siteway.trips.serializers.trips import LiveBoardSerializer, TripSerializer, TripSummarySerializer
from siteway.trips.services.cancellation import cancel_trip
from siteway.trips.services.events import RESERVATION_TOPICS
from siteway.trips.services.planning import create_trip, update_trip
from siteway.trips.views.base import TripApiView


class TripListView(TripApiView):
    @endpoint(
        "list_trips",
        roles=[Role.PLANNER],
        topics=[Topic.TRIPS],
        query=TripQuerySerializer,
        response=TripSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """`search` matches a whole reference, or a part of a plate, a driver's name or a stop's name.

        Without `date`, only a reference finds a trip that is more than 30 days old.
        """
        trips = list_hub_trips(hub_id=get_planner_hub_id(self.user), **self.parse_query(TripQuerySerializer))
        return self.build_page_response(trips, TripSummarySerializer)

    @endpoint(
        "create_trip",
        roles=[Role.PLANNER],
        topics=RESERVATION_TOPICS,
        body=TripCreateSerializer,
        response=TripSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(TripCreateSerializer)
        status_code = self.create_once(Trip, partial(create_trip, hub_id=get_planner_hub_id(self.user)), values)
        return self.build_trip_response(values["record_id"], status_code)


class TripProposalView(ApiView):
    @endpoint(
        "propose_trip",
        roles=[Role.PLANNER],
        topics=[Topic.SYSTEM],
        body=TripDraftSerializer,
        response=TripProposalSerializer,
    )
    def post(self, request: Request) -> Response:
        """Orders and times the stops for the builder. It saves nothing."""
        proposal = get_trip_proposal(hub_id=get_planner_hub_id(self.user), **self.parse_body(TripDraftSerializer))
        return Response(TripProposalSerializer(proposal).data)


class LiveBoardView(ApiView):
    @endpoint("get_live_board", roles=[Role.PLANNER], topics=[Topic.TRIPS], response=LiveBoardSerializer)
    def get(self, request: Request) -> Response:
        return Response(LiveBoardSerializer(get_live_board(get_planner_hub_id(self.user))).data)


class TripDetailView(TripApiView):
    @endpoint("get_trip", roles=[Role.PLANNER, Role.DRIVER], topics=[Topic.TRIPS], response=TripSerializer)
    def get(self, request: Request, trip_id: UUID) -> Response:
        return self.build_trip_response(trip_id)

    @endpoint(
        "update_trip", roles=[Role.PLANNER], topics=RESERVATION_TOPICS, body=TripPlanSerializer, response=TripSerializer
    )
    def put(self, request: Request, trip_id: UUID) -> Response:
        """Replaces the plan of an unstarted trip. A request that is left out returns to the queue."""
        update_trip(trip_id=trip_id, hub_id=get_planner_hub_id(self.user), **self.parse_body(TripPlanSerializer))
        return self.build_trip_response(trip_id)


class TripReassignView(TripApiView):
    @endpoint(
        "reassign_trip",
        roles=[Role.PLANNER],
        topics=RESERVATION_TOPICS,
        body=TripAssignmentSerializer,
        response=TripSerializer,
    )
    def post(self, request: Request, trip_id: UUID) -> Response:
        update_trip(trip_id=trip_id, hub_id=get_planner_hub_id(self.user), **self.parse_body(TripAssignmentSerializer))
        return self.build_trip_response(trip_id)


class TripCancelView(TripApiView):
    @endpoint(
        "cancel_trip", roles=[Role.PLANNER], topics=RESERVATION_TOPICS, body=ReasonSerializer, response=TripSerializer
    )
    def post(self, request: Request, trip_id: UUID) -> Response:
        cancel_trip(trip_id=trip_id, hub_id=get_planner_hub_id(self.user), **self.parse_body(ReasonSerializer))
        return self.build_trip_response(trip_id)


class DriverScoreView(ApiView):
    @endpoint("get_driver_score", roles=[Role.PLANNER], topics=[Topic.TRIPS], response=DriverScoreSerializer)
    def get(self, request: Request, driver_id: UUID) -> Response:
        average_score = compute_hub_driver_score(hub_id=get_planner_hub_id(self.user), driver_id=driver_id)
        return Response(DriverScoreSerializer({"average_score": average_score}).data)
