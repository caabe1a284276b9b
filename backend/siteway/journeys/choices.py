from django.db.models import TextChoices


class JourneyStatus(TextChoices):
    DRAFT = "draft"
    DISPATCHED = "dispatched"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


# A journey holds a Reservation exactly while it has one of these statuses.
OPEN_STATUSES = [JourneyStatus.DISPATCHED, JourneyStatus.IN_PROGRESS]
CLOSED_STATUSES = [JourneyStatus.COMPLETED, JourneyStatus.CANCELLED]


class SegmentStatus(TextChoices):
    PLANNED = "planned"
    LOADING = "loading"
    IN_TRANSIT = "in_transit"
    UNLOADING = "unloading"
    COMPLETED = "completed"


class SegmentEventType(TextChoices):
    """Declared in the order in which the events must occur."""

    LOAD_START = "load_start", "Loading start"
    LOAD_END = "load_end", "Loading end"
    UNLOAD_START = "unload_start", "Unloading start"
    UNLOAD_END = "unload_end", "Unloading end"


LOADING_EVENT_TYPES = [SegmentEventType.LOAD_START, SegmentEventType.LOAD_END]
END_EVENT_TYPES = [SegmentEventType.LOAD_END, SegmentEventType.UNLOAD_END]


class JourneyFlag(TextChoices):
    """An irregularity in the records, most important first. An event's flags also apply to its segment and journey."""

    QUANTITY_DIFFERENCE = "quantity_difference"
    LOADED_OFF_PLAN = "loaded_off_plan"
    RECEIVED_AFTER_CANCELLATION = "received_after_cancellation"
    FORMER_DRIVER = "former_driver"
    LOADING_NOT_RECORDED = "loading_not_recorded"
    OUT_OF_ORDER = "out_of_order"
    CONFLICT = "conflict"
