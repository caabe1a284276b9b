"""The trip score, as pure functions."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from siteway.trips.constants import LATENESS_TOLERANCE

MAX_SCORE = 100
LATENESS_PENALTY_PER_MINUTE = 2
MAX_LATENESS_PENALTY = 40
SPEED_LIMIT_KMH = 100
OVERSPEED_PENALTY_PER_SAMPLE = 10
MAX_OVERSPEED_PENALTY = 30
UNMARKED_PENALTY = 20

MINUTE = timedelta(minutes=1)


@dataclass(frozen=True, kw_only=True)
class ScoreComponents:
    mean_lateness_minutes: float
    lateness_penalty: float
    overspeed_sample_count: int
    overspeed_penalty: int
    unmarked_passenger_count: int
    unmarked_penalty: int

    @property
    def score(self) -> int:
        """The penalties are capped at 90 in total, so the score needs no further clamping."""
        return round_half_up(MAX_SCORE - self.lateness_penalty - self.overspeed_penalty - self.unmarked_penalty)


def round_half_up(value: float) -> int:
    return math.floor(value + 0.5)


def compute_mean_lateness(arrival_offsets: Sequence[timedelta]) -> timedelta:
    if not arrival_offsets:
        return timedelta(0)
    return sum((max(offset, timedelta(0)) for offset in arrival_offsets), timedelta(0)) / len(arrival_offsets)


def compute_score_components(
    *, arrival_offsets: Sequence[timedelta], overspeed_sample_count: int, unmarked_passenger_count: int
) -> ScoreComponents:
    """`arrival_offsets` holds arrived_at minus planned_at for each stop that was reached."""
    mean_lateness = compute_mean_lateness(arrival_offsets)
    excess_minutes = max(mean_lateness - LATENESS_TOLERANCE, timedelta(0)) / MINUTE
    return ScoreComponents(
        mean_lateness_minutes=mean_lateness / MINUTE,
        lateness_penalty=min(LATENESS_PENALTY_PER_MINUTE * excess_minutes, MAX_LATENESS_PENALTY),
        overspeed_sample_count=overspeed_sample_count,
        overspeed_penalty=min(OVERSPEED_PENALTY_PER_SAMPLE * overspeed_sample_count, MAX_OVERSPEED_PENALTY),
        unmarked_passenger_count=unmarked_passenger_count,
        unmarked_penalty=UNMARKED_PENALTY if unmarked_passenger_count else 0,
    )
