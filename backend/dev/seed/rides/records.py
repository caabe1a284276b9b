"""Builds rows in memory, with the past timestamps that the services cannot give them, and inserts them in bulk."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from siteway.accounts.models import User
from siteway.commute_requests.models import CommuteRequest, RequestStatus, RequestStatusChange
from siteway.core.references import generate_reference
from siteway.fleet.models import Vehicle
from siteway.locations.models import Location
from siteway.tracking.travel_times import TravelSpeeds
from siteway.trips.constants import REFERENCE_PREFIX
from siteway.trips.models import PassengerOutcome, ScoreBreakdown, Trip, TripPassenger, TripStatus, TripStop
from siteway.trips.plans import select_stop_pair
from siteway.trips.proposals import propose_stops
from siteway.trips.services.punctuality import refresh_pickup_punctuality

BOARDING_TIME = timedelta(seconds=40)


@dataclass(frozen=True)
class SeededTrip:
    trip: Trip
    stops: list[TripStop]
    passengers: list[TripPassenger]


@dataclass
class RideRecords:
    random: Random
    commute_requests: list[CommuteRequest] = field(default_factory=list)
    status_changes: list[RequestStatusChange] = field(default_factory=list)
    seeded_trips: list[SeededTrip] = field(default_factory=list)
    score_breakdowns: list[ScoreBreakdown] = field(default_factory=list)

    def draw_minutes(self, minimum: float, maximum: float) -> timedelta:
        return timedelta(seconds=round(60 * self.random.uniform(minimum, maximum)))

    def add_request(
        self,
        *,
        requestor: User,
        pickup_location: Location,
        dropoff_location: Location,
        pickup_at: datetime,
        passenger_count: int,
        note: str = "",
    ) -> CommuteRequest:
        commute_request = CommuteRequest(
            requestor=requestor,
            hub_id=pickup_location.hub_id,
            pickup_location=pickup_location,
            dropoff_location=dropoff_location,
            pickup_at=pickup_at,
            passenger_count=passenger_count,
            note=note,
            created_at=min(pickup_at, timezone.now()) - self.draw_minutes(3 * 60, 20 * 60),
        )
        self.commute_requests.append(commute_request)
        self.set_status(commute_request, RequestStatus.SUBMITTED, commute_request.created_at)
        return commute_request

    def set_status(
        self, commute_request: CommuteRequest, status: RequestStatus, occurred_at: datetime, reason: str = ""
    ) -> None:
        commute_request.status = status
        self.status_changes.append(
            RequestStatusChange(commute_request=commute_request, status=status, occurred_at=occurred_at, reason=reason)
        )

    def add_trip(self, commute_requests: Sequence[CommuteRequest], *, vehicle: Vehicle, driver: User) -> SeededTrip:
        starts_at = min(commute_request.pickup_at for commute_request in commute_requests)
        planned_stops = propose_stops(commute_requests, speeds=TravelSpeeds(), earliest_start_at=starts_at)
        trip = Trip(
            reference=generate_reference(REFERENCE_PREFIX),
            hub_id=commute_requests[0].hub_id,
            vehicle=vehicle,
            driver=driver,
            created_at=min(starts_at, timezone.now()) - self.draw_minutes(40, 120),
        )
        stops = [TripStop(trip=trip, sequence=sequence, **stop) for sequence, stop in enumerate(planned_stops, start=1)]
        trip.set_route_fields(stops)
        passengers = []
        for commute_request in commute_requests:
            pickup_stop, dropoff_stop = (stops[index] for index in select_stop_pair(commute_request, planned_stops))
            passengers.append(
                TripPassenger(
                    trip=trip, commute_request=commute_request, pickup_stop=pickup_stop, dropoff_stop=dropoff_stop
                )
            )
            self.set_status(commute_request, RequestStatus.ASSIGNED, trip.created_at)
        self.seeded_trips.append(SeededTrip(trip, stops, passengers))
        return self.seeded_trips[-1]

    def start_trip(self, seeded_trip: SeededTrip) -> None:
        trip = seeded_trip.trip
        trip.status = TripStatus.IN_PROGRESS
        trip.started_at = trip.planned_start_at - self.draw_minutes(6, 14)
        for passenger in seeded_trip.passengers:
            self.set_status(passenger.commute_request, RequestStatus.IN_PROGRESS, trip.started_at)

    def serve_stop(self, seeded_trip: SeededTrip, stop: TripStop, arrived_at: datetime) -> None:
        """Pick up everyone who waits at `stop`, and drop off everyone who travels to it."""
        stop.arrived_at = arrived_at
        for passenger in seeded_trip.passengers:
            if passenger.pickup_stop is stop and passenger.outcome == PassengerOutcome.PENDING:
                passenger.outcome = PassengerOutcome.PICKED_UP
                passenger.outcome_at = passenger.picked_up_at = max(arrived_at, stop.planned_at) + BOARDING_TIME
            elif passenger.dropoff_stop is stop and passenger.outcome == PassengerOutcome.PICKED_UP:
                passenger.outcome = PassengerOutcome.DROPPED
                passenger.outcome_at = arrived_at + BOARDING_TIME
                self.set_status(passenger.commute_request, RequestStatus.COMPLETED, passenger.outcome_at)

    def insert_rows(self) -> None:
        CommuteRequest.objects.bulk_create(self.commute_requests)
        RequestStatusChange.objects.bulk_create(self.status_changes)
        Trip.objects.bulk_create(item.trip for item in self.seeded_trips)
        TripStop.objects.bulk_create(stop for item in self.seeded_trips for stop in item.stops)
        TripPassenger.objects.bulk_create(passenger for item in self.seeded_trips for passenger in item.passengers)
        ScoreBreakdown.objects.bulk_create(self.score_breakdowns)
        refresh_pickup_punctuality(self.commute_requests)
