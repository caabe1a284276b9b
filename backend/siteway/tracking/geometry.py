import math
from datetime import timedelta
from typing import Protocol

EARTH_RADIUS_KM = 6371.0


class Point(Protocol):
    """Anything with coordinates, such as a Location or a VehiclePosition."""

    @property
    def latitude(self) -> float: ...

    @property
    def longitude(self) -> float: ...


def compute_distance_km(origin: Point, destination: Point) -> float:
    """Return the great-circle distance, by the haversine formula."""
    origin_latitude = math.radians(origin.latitude)
    destination_latitude = math.radians(destination.latitude)
    longitude_difference = math.radians(destination.longitude - origin.longitude)
    haversine = (
        math.sin((destination_latitude - origin_latitude) / 2) ** 2
        + math.cos(origin_latitude) * math.cos(destination_latitude) * math.sin(longitude_difference / 2) ** 2
    )
    # Rounding can put the value just above 1 for antipodal points.
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def compute_speed_kmh(origin: Point, destination: Point, duration: timedelta) -> float:
    return compute_distance_km(origin, destination) / (duration / timedelta(hours=1))
