"""Rules for a journey's segments. Each error names its input, such as "segments.0.weight_kg"."""

from collections.abc import Sequence
from itertools import pairwise

from siteway.core.errors import RuleViolationError
from siteway.fleet.models import Vehicle
from siteway.journeys.models import Segment
from siteway.locations.selectors import get_active_location


def build_field_path(segment: Segment, field_name: str) -> str:
    return f"segments.{segment.sequence - 1}.{field_name}"


def validate_segment(segment: Segment) -> None:
    if segment.origin_id == segment.destination_id:
        raise RuleViolationError(
            "same_location",
            "Choose a destination that is not the origin.",
            field=build_field_path(segment, "destination_id"),
        )
    if segment.planned_end_at <= segment.planned_start_at:
        raise RuleViolationError(
            "segment_period_empty",
            "Choose an end time after the start time.",
            field=build_field_path(segment, "planned_end_at"),
        )


def validate_locations_are_active(segments: Sequence[Segment]) -> None:
    checked_ids = set()
    for segment in segments:
        for field_name, location_id in [("origin_id", segment.origin_id), ("destination_id", segment.destination_id)]:
            if location_id not in checked_ids:
                get_active_location(location_id, field=build_field_path(segment, field_name))
                checked_ids.add(location_id)


def validate_chronological_order(segments: Sequence[Segment]) -> None:
    """Segments may overlap, because one stop can load cargo for several destinations."""
    for previous, segment in pairwise(segments):
        if segment.planned_start_at < previous.planned_start_at:
            raise RuleViolationError(
                "segments_out_of_order",
                f"Segment {segment.sequence} starts before segment {previous.sequence}. Change its time or the order.",
                field=build_field_path(segment, "planned_start_at"),
            )


def validate_payload(segments: Sequence[Segment], vehicle: Vehicle) -> None:
    for segment in segments:
        if segment.weight_kg is not None and segment.weight_kg > vehicle.payload_kg:
            raise RuleViolationError(
                "payload_exceeded",
                f"Segment {segment.sequence} weighs {segment.weight_kg:,} kg, and {vehicle.plate} carries "
                f"{vehicle.payload_kg:,} kg. Choose a larger vehicle or split the load.",
                field="vehicle_id",
            )
