from collections.abc import Iterable

from django.db.models import F, OuterRef, Q, Subquery

from siteway.commute_requests.models import CommuteRequest
from siteway.trips.constants import LATENESS_TOLERANCE
from siteway.trips.models import TripPassenger

# Null while the stop has not been reached.
PICKUP_ON_TIME = Q(pickup_stop__arrived_at__lte=F("pickup_stop__planned_at") + LATENESS_TOLERANCE)


def refresh_pickup_punctuality(commute_requests: Iterable[CommuteRequest]) -> None:
    """Derive is_pickup_on_time for the locked `commute_requests`, after an arrival or a change of is_current."""
    current_passengers = TripPassenger.objects.filter(commute_request=OuterRef("id"), is_current=True)
    CommuteRequest.objects.filter(id__in=[commute_request.id for commute_request in commute_requests]).update(
        is_pickup_on_time=Subquery(current_passengers.values(is_on_time=PICKUP_ON_TIME))
    )
