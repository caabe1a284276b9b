from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction

from siteway.core.company_time import clamp_to_now
from siteway.locations.models import Location
from siteway.tracking.constants import JUMP_FILTER_WINDOW
from siteway.tracking.filters import PositionSample, is_plausible
from siteway.tracking.learning import ObservedLeg, compute_median_speeds
from siteway.tracking.models import TravelSpeed, VehiclePosition


def store_positions(*, trip_id: UUID, vehicle_id: UUID, samples: Sequence[PositionSample]) -> VehiclePosition | None:
    """Store each plausible sample once, in two queries. The caller holds the trip's row lock.

    Return the trip's latest position if this batch changed it, or None if every sample was late, repeated or
    implausible.
    """
    if not samples:
        return None
    window_starts_at = min(sample.recorded_at for sample in samples) - JUMP_FILTER_WINDOW
    stored_positions = list(VehiclePosition.objects.filter(trip_id=trip_id, device_recorded_at__gte=window_starts_at))
    new_positions = [
        build_position(sample, trip_id=trip_id, vehicle_id=vehicle_id)
        for sample in select_new_samples(samples, stored_positions)
    ]
    VehiclePosition.objects.bulk_create(new_positions, ignore_conflicts=True)
    latest_position = max([*stored_positions, *new_positions], key=get_recency_key, default=None)
    return latest_position if latest_position in new_positions else None


def select_new_samples(
    samples: Sequence[PositionSample], stored_positions: Sequence[VehiclePosition]
) -> list[PositionSample]:
    """Return the plausible `samples` that are not stored yet.

    Order and intervals use the device's timestamps, because clamping gives a whole batch the same time.
    """
    stored_sample_by_time = {position.device_recorded_at: restore_sample(position) for position in stored_positions}
    uploaded_samples = [sample for sample in samples if sample.recorded_at not in stored_sample_by_time]
    new_sample_by_time: dict[datetime, PositionSample] = {}
    previous_sample = None
    for sample in sorted([*stored_sample_by_time.values(), *uploaded_samples], key=lambda item: item.recorded_at):
        if sample.recorded_at in stored_sample_by_time:
            previous_sample = sample
        elif is_plausible(sample, previous_sample):
            previous_sample = new_sample_by_time.setdefault(sample.recorded_at, sample)
    return list(new_sample_by_time.values())


def restore_sample(position: VehiclePosition) -> PositionSample:
    return PositionSample(
        latitude=position.latitude, longitude=position.longitude, recorded_at=position.device_recorded_at
    )


def build_position(sample: PositionSample, *, trip_id: UUID, vehicle_id: UUID) -> VehiclePosition:
    is_speed_known = sample.speed_kmh is not None and sample.speed_kmh >= 0
    return VehiclePosition(
        trip_id=trip_id,
        vehicle_id=vehicle_id,
        latitude=sample.latitude,
        longitude=sample.longitude,
        speed_kmh=sample.speed_kmh if is_speed_known else None,
        recorded_at=clamp_to_now(sample.recorded_at),
        device_recorded_at=sample.recorded_at,
    )


def get_recency_key(position: VehiclePosition) -> tuple[datetime, datetime]:
    return position.recorded_at, position.device_recorded_at


def store_travel_speeds(legs: Iterable[ObservedLeg]) -> None:
    """Replace every stored speed with the medians of `legs`.

    Pass the legs of all recently closed trips of all hubs in one call; a generator is read once. See ObservedLeg.
    """
    speeds = compute_median_speeds(legs, Location.objects.in_bulk())
    pair_rows = [
        TravelSpeed(origin_id=origin_id, destination_id=destination_id, speed_kmh=speed_kmh)
        for (origin_id, destination_id), speed_kmh in speeds.speed_kmh_by_pair.items()
    ]
    with transaction.atomic():
        TravelSpeed.objects.all().delete()
        TravelSpeed.objects.bulk_create([TravelSpeed(speed_kmh=speeds.typical_speed_kmh), *pair_rows])
