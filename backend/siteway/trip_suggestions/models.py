from django.db import models
from django.utils import timezone

from siteway.accounts.models import User
from siteway.commute_requests.models import CommuteRequest
from siteway.core.constants import MAX_NAME_LENGTH
from siteway.core.models import BaseModel
from siteway.fleet.models import Vehicle
from siteway.locations.models import Hub, Location


class SuggestionRunStatus(models.TextChoices):
    QUEUED = "queued"
    SOLVING = "solving"
    COMPLETED = "completed"
    FAILED = "failed"


class UnplacedReason(models.TextChoices):
    PICKUP_WINDOW_MISSED = "pickup_window_missed"
    TOO_FEW_SEATS = "too_few_seats"
    NO_DRIVER_FREE = "no_driver_free"
    NO_VEHICLE_FREE = "no_vehicle_free"


class SuggestionRun(BaseModel):
    """One attempt to pool the requests that a hub's queue shows under the given filters."""

    hub = models.ForeignKey(Hub, on_delete=models.PROTECT, related_name="+")
    pickup_date = models.DateField(null=True, help_text="Null for every date.")
    start_hour = models.PositiveSmallIntegerField()
    end_hour = models.PositiveSmallIntegerField(help_text="Exclusive.")
    search = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    status = models.CharField(max_length=20, choices=SuggestionRunStatus.choices, default=SuggestionRunStatus.QUEUED)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)
    request_count = models.PositiveIntegerField()
    pooled_request_count = models.PositiveIntegerField(default=0)
    distance_change_percent = models.IntegerField(
        null=True, help_text="Against one direct trip for each pooled request. Negative is shorter; null without trips."
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(start_hour__lt=models.F("end_hour"), end_hour__lte=24),
                name="suggestion_run_hours_in_order",
            )
        ]

    def __str__(self) -> str:
        return f"Suggestion run {self.id}"


class TripSuggestion(BaseModel):
    """A proposed trip. It counts as created once a Trip with the same id exists."""

    run = models.ForeignKey(SuggestionRun, on_delete=models.CASCADE, related_name="suggestions")
    vehicle = models.ForeignKey(Vehicle, on_delete=models.PROTECT, related_name="+")
    driver = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    commute_requests = models.ManyToManyField(CommuteRequest, related_name="+")
    passenger_count = models.PositiveSmallIntegerField()
    planned_start_at = models.DateTimeField()
    planned_end_at = models.DateTimeField()
    refusal_message = models.TextField(blank=True, help_text="Why the last attempt to create the trip was refused.")

    def __str__(self) -> str:
        return f"Trip suggestion {self.id}"


class SuggestedStop(models.Model):
    suggestion = models.ForeignKey(TripSuggestion, on_delete=models.CASCADE, related_name="stops", db_index=False)
    sequence = models.PositiveSmallIntegerField()
    location = models.ForeignKey(Location, on_delete=models.PROTECT, related_name="+")
    planned_at = models.DateTimeField()

    class Meta:
        ordering = ["sequence"]
        constraints = [
            models.UniqueConstraint(fields=["suggestion", "sequence"], name="suggested_stop_sequence_unique")
        ]

    def __str__(self) -> str:
        return f"Stop {self.sequence} of {self.suggestion_id}"


class UnplacedRequest(models.Model):
    run = models.ForeignKey(SuggestionRun, on_delete=models.CASCADE, related_name="unplaced_requests")
    commute_request = models.ForeignKey(CommuteRequest, on_delete=models.CASCADE, related_name="+")
    reason = models.CharField(max_length=20, choices=UnplacedReason.choices)

    def __str__(self) -> str:
        return f"{self.commute_request_id}: {self.reason}"
