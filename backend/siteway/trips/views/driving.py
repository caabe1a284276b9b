from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.trips.selectors.scores import list_scored_trips, summarize_scores
from siteway.trips.selectors.trips import list_today_trips
from siteway.trips.serializers.driving import (
    DriverActionSerializer,
    OutcomeReportSerializer,
    ScoreSummarySerializer,
    TodayTripsSerializer,
    TripCloseSerializer,
)
from siteway.trips.serializers.trips import TripSerializer, TripSummarySerializer
from siteway.trips.services.closing import close_trip
from siteway.trips.services.driving import record_arrival, start_trip
from siteway.trips.services.events import PROGRESS_TOPICS, RESERVATION_TOPICS
from siteway.trips.services.outcomes import record_outcome
from siteway.trips.views.base import TripApiView


class TodayTripsView(ApiView):
    @endpoint("list_today_trips", roles=[Role.DRIVER], topics=[Topic.TRIPS], response=TodayTripsSerializer)
    def get(self, request: Request) -> Response:
        return Response(TodayTripsSerializer({"trips": list_today_trips(self.user)}).data)


class TripStartView(TripApiView):
    @endpoint("start_trip", roles=[Role.DRIVER], topics=RESERVATION_TOPICS, response=TripSerializer)
    def post(self, request: Request, trip_id: UUID) -> Response:
        start_trip(trip_id=trip_id, driver=self.user)
        return self.build_trip_response(trip_id)


class StopArrivalView(TripApiView):
    @endpoint(
        "record_arrival",
        roles=[Role.DRIVER],
        topics=PROGRESS_TOPICS,
        body=DriverActionSerializer,
        response=TripSerializer,
    )
    def post(self, request: Request, trip_id: UUID, sequence: int) -> Response:
        record_arrival(trip_id=trip_id, driver=self.user, sequence=sequence, **self.parse_body(DriverActionSerializer))
        return self.build_trip_response(trip_id)


class PassengerOutcomeView(TripApiView):
    @endpoint(
        "record_outcome",
        roles=[Role.DRIVER],
        topics=PROGRESS_TOPICS,
        body=OutcomeReportSerializer,
        response=TripSerializer,
    )
    def post(self, request: Request, trip_id: UUID, request_id: UUID) -> Response:
        values = self.parse_body(OutcomeReportSerializer)
        record_outcome(trip_id=trip_id, driver=self.user, request_id=request_id, **values)
        return self.build_trip_response(trip_id)


class TripCloseView(TripApiView):
    @endpoint(
        "close_trip",
        roles=[Role.DRIVER, Role.PLANNER],
        topics=[*RESERVATION_TOPICS, Topic.ANALYTICS],
        body=TripCloseSerializer,
        response=TripSerializer,
    )
    def post(self, request: Request, trip_id: UUID) -> Response:
        """A planner always needs a reason; a driver needs one unless everyone is dropped off or a no-show."""
        close_trip(trip_id=trip_id, user=self.user, **self.parse_body(TripCloseSerializer))
        return self.build_trip_response(trip_id)


class ScoredTripListView(ApiView):
    @endpoint("list_scored_trips", roles=[Role.DRIVER], topics=[Topic.TRIPS], response=TripSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_page_response(list_scored_trips(self.user.id), TripSummarySerializer)


class ScoreSummaryView(ApiView):
    @endpoint("get_score_summary", roles=[Role.DRIVER], topics=[Topic.TRIPS], response=ScoreSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(ScoreSummarySerializer(summarize_scores(self.user.id)).data)
