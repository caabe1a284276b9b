from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Upper
from django.utils.functional import cached_property

from siteway.accounts.models import User
from siteway.core.models import BaseModel
from siteway.core.roles import Role
from siteway.fleet.assignment import find_assignment_error
from siteway.fleet.models import Vehicle
from siteway.journeys.choices import (
    CLOSED_STATUSES,
    END_EVENT_TYPES,
    LOADING_EVENT_TYPES,
    OPEN_STATUSES,
    JourneyFlag,
    JourneyStatus,
    SegmentEventType,
)
from siteway.journeys.constants import (
    MAX_CARGO_LENGTH,
    MAX_QUANTITY_UNIT_LENGTH,
    QUANTITY_DECIMAL_PLACES,
    QUANTITY_MAX_DIGITS,
)
from siteway.journeys.resolution import SegmentState, resolve_events
from siteway.locations.models import Hub, Location
from siteway.photos.models import Photo

SENT = ~Q(status=JourneyStatus.DRAFT)
FLAGGED = ~Q(flags=[])


class Journey(BaseModel):
    """A material run. Its row lock also guards its segments and the insertion of their events."""

    reference = models.CharField(max_length=20, unique=True)
    hub = models.ForeignKey(Hub, on_delete=models.PROTECT, related_name="journeys", db_index=False)
    planner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    vehicle = models.ForeignKey(Vehicle, null=True, on_delete=models.PROTECT, related_name="journeys")
    driver = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="journeys")
    # Their phones may still hold unsent events.
    former_drivers = models.ManyToManyField(User, related_name="former_journeys")
    status = models.CharField(max_length=20, choices=JourneyStatus.choices, default=JourneyStatus.DRAFT)
    # The period that the segments span.
    planned_start_at = models.DateTimeField()
    planned_end_at = models.DateTimeField()
    sent_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True, help_text="When the server marked it completed or cancelled.")
    updated_at = models.DateTimeField(auto_now=True)
    cancellation_reason = models.TextField(blank=True)
    is_discarded = models.BooleanField(default=False)
    # Derived from the events by services.progress, so that lists need not read them.
    completed_segment_count = models.PositiveSmallIntegerField(default=0)
    flags = ArrayField(models.CharField(max_length=30, choices=JourneyFlag.choices), default=list)
    is_review_required = models.BooleanField(default=False, help_text="It has flags that no planner has reviewed.")

    class Meta:
        indexes = [
            models.Index(fields=["hub", "planned_start_at"], name="journey_hub_start"),
            models.Index(fields=["hub", "status", "planned_start_at"], name="journey_hub_status_start"),
            models.Index(fields=["hub", "planned_start_at"], condition=FLAGGED, name="journey_flagged"),
            models.Index(fields=["hub"], condition=Q(is_review_required=True), name="journey_review_required"),
            models.Index(fields=["closed_at"], condition=SENT, name="journey_sent_closed_at"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(status=JourneyStatus.DRAFT)
                | Q(vehicle__isnull=False, driver__isnull=False, sent_at__isnull=False, is_discarded=False),
                name="journey_sent_is_assigned",
            ),
            models.CheckConstraint(
                condition=Q(status__in=CLOSED_STATUSES, closed_at__isnull=False)
                | (~Q(status__in=CLOSED_STATUSES) & Q(closed_at__isnull=True)),
                name="journey_closed_at_matches_status",
            ),
            models.CheckConstraint(
                condition=~Q(status=JourneyStatus.CANCELLED, cancellation_reason=""),
                name="journey_cancellation_has_reason",
            ),
        ]

    def __str__(self) -> str:
        return self.reference

    @property
    def required_payload_kg(self) -> int:
        return max((segment.weight_kg or 0 for segment in self.segments.all()), default=0)

    @property
    def reassignment_reason(self) -> str | None:
        if self.status not in OPEN_STATUSES:
            return None
        error = find_assignment_error(self.get_vehicle(), self.get_driver(), weight_kg=self.required_payload_kg)
        return error.message if error else None

    @property
    def is_reassignment_required(self) -> bool:
        return self.reassignment_reason is not None

    @property
    def is_attention_required(self) -> bool:
        return self.is_review_required or self.is_reassignment_required

    def get_vehicle(self) -> Vehicle:
        if self.vehicle is None:
            raise ValueError(f"Journey {self.reference} with status {self.status} has no vehicle")
        return self.vehicle

    def get_driver(self) -> User:
        if self.driver is None:
            raise ValueError(f"Journey {self.reference} with status {self.status} has no driver")
        return self.driver


class Segment(BaseModel):
    """One leg of a journey. It stores the plan only; `state` holds what happened."""

    journey = models.ForeignKey(Journey, on_delete=models.PROTECT, related_name="segments", db_index=False)
    sequence = models.PositiveSmallIntegerField(help_text="Starts at 1.")
    origin = models.ForeignKey(Location, on_delete=models.PROTECT, related_name="+")
    destination = models.ForeignKey(Location, on_delete=models.PROTECT, related_name="+")
    cargo = models.CharField(max_length=MAX_CARGO_LENGTH)
    planned_quantity = models.DecimalField(max_digits=QUANTITY_MAX_DIGITS, decimal_places=QUANTITY_DECIMAL_PLACES)
    quantity_unit = models.CharField(max_length=MAX_QUANTITY_UNIT_LENGTH)
    weight_kg = models.PositiveIntegerField(null=True)
    planned_start_at = models.DateTimeField()
    planned_end_at = models.DateTimeField()

    class Meta:
        ordering = ["sequence"]
        indexes = [GinIndex(OpClass(Upper("cargo"), name="gin_trgm_ops"), name="segment_cargo_search")]
        constraints = [
            models.UniqueConstraint(fields=["journey", "sequence"], name="segment_sequence_unique"),
            models.CheckConstraint(condition=~Q(origin=F("destination")), name="segment_locations_differ"),
            models.CheckConstraint(condition=Q(planned_quantity__gt=0), name="segment_planned_quantity_positive"),
            models.CheckConstraint(
                condition=Q(planned_end_at__gt=F("planned_start_at")), name="segment_period_not_empty"
            ),
        ]

    def __str__(self) -> str:
        return f"Segment {self.sequence} of {self.journey_id}"

    @cached_property
    def state(self) -> SegmentState:
        return resolve_events(self.events.all(), planned_quantity=self.planned_quantity)

    def get_event_location(self, event_type: str) -> Location:
        return self.origin if event_type in LOADING_EVENT_TYPES else self.destination


class SegmentEvent(BaseModel):
    """One loading or unloading record. It never changes, except that its author can add the photo once.

    An event whose author_role is planner is a correction, and its remark is the reason.
    """

    segment = models.ForeignKey(Segment, on_delete=models.PROTECT, related_name="events")
    type = models.CharField(max_length=20, choices=SegmentEventType.choices)
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    author_role = models.CharField(max_length=20, choices=Role.choices)
    occurred_at = models.DateTimeField()
    # The phone's timestamp, before a future one was clamped to the time of receipt.
    original_occurred_at = models.DateTimeField()
    quantity = models.DecimalField(max_digits=QUANTITY_MAX_DIGITS, decimal_places=QUANTITY_DECIMAL_PLACES, null=True)
    remark = models.TextField(blank=True)
    photo = models.ForeignKey(Photo, null=True, on_delete=models.PROTECT, related_name="+")
    is_loading_unconfirmed = models.BooleanField(default=False)
    flags = ArrayField(models.CharField(max_length=30, choices=JourneyFlag.choices), default=list)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(type__in=END_EVENT_TYPES, quantity__isnull=True), name="segment_event_end_has_quantity"
            ),
            models.CheckConstraint(condition=Q(quantity__gte=0), name="segment_event_quantity_not_negative"),
            models.CheckConstraint(
                condition=~Q(author_role=Role.PLANNER, remark=""), name="segment_event_correction_has_reason"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.type} on {self.segment_id}"

    @property
    def is_correction(self) -> bool:
        return self.author_role == Role.PLANNER

    @property
    def is_kept(self) -> bool:
        return self.segment.state.kept_event_by_type[self.type] == self
