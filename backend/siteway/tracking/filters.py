"""Pure predicates that decide whether a GPS sample is plausible."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from siteway.tracking.constants import JUMP_FILTER_WINDOW, MAX_ACCURACY_M, MAX_PLAUSIBLE_SPEED_KMH
from siteway.tracking.geometry import compute_speed_kmh


@dataclass(frozen=True, kw_only=True, slots=True)
class PositionSample:
    """A sample as the device sent it. `recorded_at` is not clamped, and `speed_kmh` may be negative for unknown."""

    latitude: float
    longitude: float
    recorded_at: datetime
    speed_kmh: float | None = None
    accuracy_m: float | None = None


def has_zero_coordinates(sample: PositionSample) -> bool:
    return sample.latitude == 0 and sample.longitude == 0


def is_inaccurate(sample: PositionSample) -> bool:
    return sample.accuracy_m is not None and sample.accuracy_m > MAX_ACCURACY_M


def has_excessive_reported_speed(sample: PositionSample) -> bool:
    return sample.speed_kmh is not None and sample.speed_kmh > MAX_PLAUSIBLE_SPEED_KMH


def has_excessive_implied_speed(sample: PositionSample, previous_sample: PositionSample) -> bool:
    interval = sample.recorded_at - previous_sample.recorded_at
    if not timedelta(0) < interval <= JUMP_FILTER_WINDOW:
        return False
    return compute_speed_kmh(previous_sample, sample, interval) > MAX_PLAUSIBLE_SPEED_KMH


def is_plausible(sample: PositionSample, previous_sample: PositionSample | None) -> bool:
    """`previous_sample` is the trip's last plausible sample that was recorded before `sample`."""
    return not (
        has_zero_coordinates(sample)
        or is_inaccurate(sample)
        or has_excessive_reported_speed(sample)
        or (previous_sample is not None and has_excessive_implied_speed(sample, previous_sample))
    )
