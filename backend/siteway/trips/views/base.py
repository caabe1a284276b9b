from uuid import UUID

from rest_framework import status
from rest_framework.response import Response

from siteway.core.views import ApiView
from siteway.trips.selectors.trips import get_trip_detail
from siteway.trips.serializers.trips import TripSerializer


class TripApiView(ApiView):
    def build_trip_response(self, trip_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(TripSerializer(get_trip_detail(trip_id=trip_id, user=self.user)).data, status=status_code)
