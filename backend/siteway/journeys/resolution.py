"""Derives a segment's values from its events. The result does not depend on the order of the input."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import TYPE_CHECKING
from uuid import UUID

from siteway.journeys.choices import JourneyFlag, SegmentEventType, SegmentStatus
from siteway.journeys.quantities import is_off_plan

if TYPE_CHECKING:
    from siteway.journeys.models import SegmentEvent

STATUS_BY_LAST_EVENT_TYPE: dict[str, SegmentStatus] = {
    SegmentEventType.LOAD_START: SegmentStatus.LOADING,
    SegmentEventType.LOAD_END: SegmentStatus.IN_TRANSIT,
    SegmentEventType.UNLOAD_START: SegmentStatus.UNLOADING,
    SegmentEventType.UNLOAD_END: SegmentStatus.COMPLETED,
}


@dataclass(frozen=True)
class Conflict:
    type: SegmentEventType
    kept_event_id: UUID
    replaced_event_ids: list[UUID]


@dataclass(frozen=True)
class SegmentState:
    planned_quantity: Decimal
    # All three are in SegmentEventType order. Events of one type are in descending precedence.
    events: list["SegmentEvent"]
    kept_event_by_type: Mapping[str, "SegmentEvent"]
    conflicts: list[Conflict]

    @property
    def status(self) -> SegmentStatus:
        return STATUS_BY_LAST_EVENT_TYPE[self.events[-1].type] if self.events else SegmentStatus.PLANNED

    @property
    def occurred_at_by_type(self) -> dict[str, datetime]:
        return {event_type: event.occurred_at for event_type, event in self.kept_event_by_type.items()}

    @property
    def loaded_quantity(self) -> Decimal | None:
        return self.get_quantity(SegmentEventType.LOAD_END)

    @property
    def unloaded_quantity(self) -> Decimal | None:
        return self.get_quantity(SegmentEventType.UNLOAD_END)

    @property
    def quantity_difference(self) -> Decimal | None:
        if self.loaded_quantity is None or self.unloaded_quantity is None:
            return None
        return self.unloaded_quantity - self.loaded_quantity

    @property
    def flags(self) -> list[str]:
        flags = {flag for event in self.events for flag in event.flags}
        if self.quantity_difference:
            flags.add(JourneyFlag.QUANTITY_DIFFERENCE)
        if self.is_loaded_off_plan():
            flags.add(JourneyFlag.LOADED_OFF_PLAN)
        if self.is_loading_missing():
            flags.add(JourneyFlag.LOADING_NOT_RECORDED)
        if self.is_out_of_order():
            flags.add(JourneyFlag.OUT_OF_ORDER)
        if self.has_uncorrected_conflict():
            flags.add(JourneyFlag.CONFLICT)
        return sort_flags(flags)

    def get_quantity(self, event_type: SegmentEventType) -> Decimal | None:
        event = self.kept_event_by_type.get(event_type)
        return event.quantity if event else None

    def is_loaded_off_plan(self) -> bool:
        quantity = self.loaded_quantity
        return quantity is not None and is_off_plan(quantity, planned_quantity=self.planned_quantity)

    def is_loading_missing(self) -> bool:
        recorded_types = self.kept_event_by_type.keys()
        return SegmentEventType.UNLOAD_START in recorded_types and SegmentEventType.LOAD_END not in recorded_types

    def is_out_of_order(self) -> bool:
        timestamps = list(self.occurred_at_by_type.values())
        return timestamps != sorted(timestamps)

    def has_uncorrected_conflict(self) -> bool:
        return any(not self.kept_event_by_type[conflict.type].is_correction for conflict in self.conflicts)


def resolve_events(events: Iterable["SegmentEvent"], *, planned_quantity: Decimal) -> SegmentState:
    ranked_events = sorted(events, key=get_precedence, reverse=True)
    ordered_events = []
    kept_event_by_type: dict[str, SegmentEvent] = {}
    conflicts = []
    for event_type in SegmentEventType:
        events_of_type = [event for event in ranked_events if event.type == event_type]
        if not events_of_type:
            continue
        kept_event, *replaced_events = events_of_type
        ordered_events.extend(events_of_type)
        kept_event_by_type[event_type] = kept_event
        if replaced_events:
            conflicts.append(Conflict(event_type, kept_event.id, [event.id for event in replaced_events]))
    return SegmentState(planned_quantity, ordered_events, kept_event_by_type, conflicts)


def get_precedence(event: "SegmentEvent") -> tuple[bool, datetime, UUID]:
    # Corrections rank by when they were made, so that a second correction can move a time backwards.
    return event.is_correction, event.created_at if event.is_correction else event.occurred_at, event.id


def sort_flags(flags: set[str]) -> list[str]:
    return [flag for flag in JourneyFlag if flag in flags]
