from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from django.contrib.postgres.fields import ArrayField
from django.db import models

from siteway.accounts.models import User
from siteway.commute_requests.models import CommuteRequest
from siteway.core.models import BaseModel
from siteway.fleet.models import Vehicle
from siteway.locations.models import Hub, Location
from siteway.trips.constants import START_WINDOW


class TripStatus(models.TextChoices):
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class PassengerOutcome(models.TextChoices):
    PENDING = "pending"
    PICKED_UP = "picked_up"
    DROPPED = "dropped"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"


OPEN_TRIP_STATUSES = [TripStatus.ASSIGNED, TripStatus.IN_PROGRESS]
UNDELIVERED_OUTCOMES = [PassengerOutcome.PENDING, PassengerOutcome.PICKED_UP]
ABSENT_OUTCOMES = [PassengerOutcome.NO_SHOW, PassengerOutcome.CANCELLED]


@dataclass(frozen=True)
class LatestPosition:
    latitude: float
    longitude: float
    speed_kmh: float | None
    recorded_at: datetime


class Trip(BaseModel):
    """A passenger run. While it is open, the Reservation with the same id holds its vehicle and driver."""

    reference = models.CharField(max_length=20, unique=True)
    hub = models.ForeignKey(Hub, on_delete=models.PROTECT, related_name="trips", db_index=False)
    vehicle = models.ForeignKey(Vehicle, on_delete=models.PROTECT, related_name="trips")
    driver = models.ForeignKey(User, on_delete=models.PROTECT, related_name="trips", db_index=False)
    status = models.CharField(max_length=20, choices=TripStatus.choices, default=TripStatus.ASSIGNED)
    planned_start_at = models.DateTimeField(help_text="The planned time of the first stop.")
    planned_end_at = models.DateTimeField(help_text="The planned time of the last stop.")
    stop_location_ids = ArrayField(models.UUIDField(), default=list, help_text="Lets a search skip the stops' table.")
    started_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True)
    closed_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+", db_index=False)
    end_reason = models.TextField(blank=True, help_text="The reason given for closing or cancelling.")
    score = models.PositiveSmallIntegerField(null=True)
    # A copy of the latest plausible sample, set only while the trip is in progress.
    position_latitude = models.FloatField(null=True)
    position_longitude = models.FloatField(null=True)
    position_speed_kmh = models.FloatField(null=True)
    position_recorded_at = models.DateTimeField(null=True)

    # Annotated by selectors.trips.prefetch_summaries.
    passenger_count: int

    class Meta:
        indexes = [
            models.Index(fields=["hub", "planned_start_at"], include=["score"], name="trip_by_hub"),
            models.Index(fields=["hub", "status", "planned_start_at"], name="trip_by_hub_and_status"),
            models.Index(fields=["driver", "status", "closed_at"], name="trip_by_driver"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(planned_end_at__gte=models.F("planned_start_at")), name="trip_period_in_order"
            ),
            models.CheckConstraint(condition=models.Q(score__lte=100), name="trip_score_in_range"),
        ]

    def __str__(self) -> str:
        return self.reference

    def set_route_fields(self, stops: Sequence["TripStop"]) -> None:
        """Set the fields that are copies from `stops`."""
        self.planned_start_at = stops[0].planned_at
        self.planned_end_at = stops[-1].planned_at
        self.stop_location_ids = [stop.location_id for stop in stops]

    @property
    def start_available_at(self) -> datetime:
        return self.planned_start_at - START_WINDOW

    @property
    def is_closed_by_planner(self) -> bool:
        return self.closed_by_id not in (None, self.driver_id)

    @property
    def position(self) -> LatestPosition | None:
        if self.position_latitude is None or self.position_longitude is None or self.position_recorded_at is None:
            return None
        return LatestPosition(
            self.position_latitude, self.position_longitude, self.position_speed_kmh, self.position_recorded_at
        )


class TripStop(models.Model):
    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="stops", db_index=False)
    sequence = models.PositiveSmallIntegerField(help_text="Starts at 1, and never changes after Start.")
    location = models.ForeignKey(Location, on_delete=models.PROTECT, related_name="+", db_index=False)
    planned_at = models.DateTimeField()
    estimated_arrival_at = models.DateTimeField(null=True)
    arrived_at = models.DateTimeField(null=True)
    is_skipped = models.BooleanField(default=False, help_text="Cancellations or no-shows left the stop unused.")

    class Meta:
        ordering = ["sequence"]
        constraints = [models.UniqueConstraint(fields=["trip", "sequence"], name="trip_stop_sequence_unique")]

    def __str__(self) -> str:
        return f"Stop {self.sequence} of {self.trip_id}"


class TripPassenger(models.Model):
    """One request's outcome on one trip.

    A request that returns to the queue keeps its row, with `is_current` cleared, so that the trip's record stays
    whole and a driver's late action can still be stored. A request's trip is the one of its current row.
    """

    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="passengers", db_index=False)
    commute_request = models.ForeignKey(CommuteRequest, on_delete=models.PROTECT, related_name="trip_passengers")
    pickup_stop = models.ForeignKey(TripStop, on_delete=models.RESTRICT, related_name="pickups")
    dropoff_stop = models.ForeignKey(TripStop, on_delete=models.RESTRICT, related_name="dropoffs")
    is_current = models.BooleanField(default=True)
    outcome = models.CharField(max_length=20, choices=PassengerOutcome.choices, default=PassengerOutcome.PENDING)
    outcome_at = models.DateTimeField(null=True)
    picked_up_at = models.DateTimeField(null=True)
    is_approach_notified = models.BooleanField(default=False)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(fields=["trip", "commute_request"], name="trip_passenger_unique"),
            models.UniqueConstraint(
                fields=["commute_request"], condition=models.Q(is_current=True), name="one_current_trip_per_request"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.commute_request_id} on {self.trip_id}"


class OutcomeReport(models.Model):
    """An outcome with the timestamp that the phone sent, before clamping. It identifies a repeated call."""

    passenger = models.ForeignKey(TripPassenger, on_delete=models.CASCADE, related_name="reports", db_index=False)
    outcome = models.CharField(max_length=20, choices=PassengerOutcome.choices)
    reported_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["passenger", "outcome", "reported_at"], name="outcome_report_unique")
        ]

    def __str__(self) -> str:
        return f"{self.outcome} at {self.reported_at}"


class ScoreBreakdown(models.Model):
    """The measurements and penalties behind Trip.score, fixed when the trip closes."""

    trip = models.OneToOneField(Trip, primary_key=True, on_delete=models.CASCADE, related_name="score_breakdown")
    mean_lateness_minutes = models.FloatField()
    lateness_penalty = models.FloatField()
    overspeed_sample_count = models.PositiveIntegerField()
    overspeed_penalty = models.PositiveSmallIntegerField()
    max_speed_kmh = models.FloatField(null=True)
    max_speed_at = models.DateTimeField(null=True)
    unmarked_passenger_count = models.PositiveSmallIntegerField()
    unmarked_penalty = models.PositiveSmallIntegerField()
    tracked_ratio = models.FloatField(help_text="The share of the trip's duration with positions, from 0 to 1.")

    def __str__(self) -> str:
        return f"Score breakdown of {self.trip_id}"
