from itertools import pairwise

from django.db.models import Min

from siteway.core.company_time import format_date_time
from siteway.core.errors import RuleViolationError
from siteway.journeys.choices import END_EVENT_TYPES, SegmentEventType
from siteway.journeys.models import SegmentEvent
from siteway.journeys.quantities import PLAN_TOLERANCE, format_quantity, is_off_plan

PRECEDING_TYPE_BY_TYPE: dict[str, SegmentEventType] = {
    event_type: preceding_type for preceding_type, event_type in pairwise(SegmentEventType)
}


def validate_quantity(event: SegmentEvent) -> None:
    if event.type not in END_EVENT_TYPES:
        return
    if event.quantity is None:
        raise RuleViolationError("quantity_required", "Enter the quantity.", field="quantity")
    planned_quantity = event.segment.planned_quantity
    if is_off_plan(event.quantity, planned_quantity=planned_quantity) and not event.remark:
        raise RuleViolationError(
            "remark_required",
            f"Add a remark: {format_quantity(event.quantity)} differs from the planned "
            f"{format_quantity(planned_quantity)} by more than {PLAN_TOLERANCE:.0%}.",
            field="remark",
        )


def validate_event_order(event: SegmentEvent) -> None:
    """Require an event of the preceding type at or before `event`.

    A replaced event counts too. Otherwise another phone's later record could cause a refusal by arriving first.
    """
    preceding_type = PRECEDING_TYPE_BY_TYPE.get(event.type)
    if preceding_type is None or (event.type == SegmentEventType.UNLOAD_START and event.is_loading_unconfirmed):
        return
    preceding_label = preceding_type.label.lower()
    earliest_at = event.segment.events.filter(type=preceding_type).aggregate(value=Min("occurred_at"))["value"]
    if earliest_at is None:
        raise RuleViolationError("event_out_of_order", f"Record {preceding_label} first.")
    if event.occurred_at < earliest_at:
        raise RuleViolationError(
            "event_out_of_order",
            f"{event.get_type_display()} cannot be before {preceding_label} ({format_date_time(earliest_at)}).",
            field="occurred_at",
        )
