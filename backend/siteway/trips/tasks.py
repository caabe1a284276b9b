from collections.abc import Iterator
from datetime import timedelta
from itertools import pairwise

from celery import shared_task
from django.db.models import Count, Max, Q
from django.db.models.functions import Coalesce
from django.utils import timezone

from siteway.tracking.learning import ObservedLeg
from siteway.tracking.services import store_travel_speeds
from siteway.trips.models import PassengerOutcome, TripStop

LEARNING_PERIOD = timedelta(days=60)


@shared_task
def learn_travel_speeds() -> None:
    store_travel_speeds(iterate_observed_legs())


def iterate_observed_legs() -> Iterator[ObservedLeg]:
    expected_pickups = ~Q(pickups__outcome=PassengerOutcome.CANCELLED)
    reached_stops = (
        TripStop.objects.filter(trip__closed_at__gte=timezone.now() - LEARNING_PERIOD, arrived_at__isnull=False)
        .annotate(
            pickup_count=Count("pickups", filter=expected_pickups),
            last_boarded_at=Max(Coalesce("pickups__picked_up_at", "pickups__outcome_at"), filter=expected_pickups),
        )
        .order_by("trip_id", "arrived_at", "sequence")
    )
    for origin, destination in pairwise(reached_stops.iterator()):
        if origin.trip_id == destination.trip_id and origin.arrived_at and destination.arrived_at:
            yield ObservedLeg(
                origin_id=origin.location_id,
                destination_id=destination.location_id,
                origin_arrived_at=origin.arrived_at,
                destination_arrived_at=destination.arrived_at,
                planned_pickup_at=origin.planned_at if origin.pickup_count else None,
                last_boarded_at=origin.last_boarded_at,
            )
