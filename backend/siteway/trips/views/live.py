from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.tracking.filters import PositionSample
from siteway.trips.selectors.live import get_live_state
from siteway.trips.serializers.live import (
    LIVE_STATE_SERIALIZER,
    LiveStateSerializer,
    PositionBatchSerializer,
    PositionReceiptSerializer,
)
from siteway.trips.services.positions import upload_positions


class LiveStateView(ApiView):
    @endpoint(
        "get_trip_live",
        roles=[Role.REQUESTOR, Role.PLANNER, Role.DRIVER],
        topics=[Topic.TRACKING],
        response=LiveStateSerializer,
    )
    def get(self, request: Request, trip_id: UUID) -> Response:
        return Response(LIVE_STATE_SERIALIZER.to_representation(get_live_state(trip_id=trip_id, user=self.user)))


class PositionUploadView(ApiView):
    @endpoint(
        "upload_positions",
        roles=[Role.DRIVER],
        topics=[Topic.TRACKING],
        body=PositionBatchSerializer,
        response=PositionReceiptSerializer,
    )
    def post(self, request: Request, trip_id: UUID) -> Response:
        samples = [PositionSample(**values) for values in self.parse_body(PositionBatchSerializer)["positions"]]
        trip = upload_positions(trip_id=trip_id, driver=self.user, samples=samples)
        return Response(PositionReceiptSerializer(trip).data)
