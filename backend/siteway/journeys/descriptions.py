"""Short descriptions of segments for list rows and notifications."""

from collections.abc import Iterable
from itertools import groupby

from siteway.journeys.models import Segment


def list_route_names(segments: Iterable[Segment]) -> list[str]:
    """List the locations in driving order. A destination that is also the next origin appears once."""
    names = [location.name for segment in segments for location in (segment.origin, segment.destination)]
    return [name for name, _ in groupby(names)]


def list_cargo_names(segments: Iterable[Segment]) -> list[str]:
    return list(dict.fromkeys(segment.cargo for segment in segments))
