from django.db import models

from siteway.fleet.models import Vehicle
from siteway.locations.models import Location


class VehiclePosition(models.Model):
    """One plausible GPS sample. `trip_id` is no foreign key, because `trips` is a higher layer."""

    trip_id = models.UUIDField()
    vehicle = models.ForeignKey(Vehicle, on_delete=models.PROTECT, related_name="+", db_index=False)
    latitude = models.FloatField()
    longitude = models.FloatField()
    speed_kmh = models.FloatField(null=True)
    recorded_at = models.DateTimeField(db_index=True, help_text="Never later than the time of receipt.")
    device_recorded_at = models.DateTimeField(help_text="As the device sent it. Identifies a repeated sample.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["trip_id", "device_recorded_at"], name="position_stored_once"),
            models.CheckConstraint(condition=models.Q(speed_kmh__gte=0), name="position_speed_not_negative"),
        ]

    def __str__(self) -> str:
        return f"({self.latitude}, {self.longitude}) at {self.recorded_at}"


class TravelSpeed(models.Model):
    """The median straight-line speed from `origin` to `destination`. The row with neither is the fleet's median."""

    origin = models.ForeignKey(Location, on_delete=models.CASCADE, null=True, related_name="+", db_index=False)
    destination = models.ForeignKey(Location, on_delete=models.CASCADE, null=True, related_name="+", db_index=False)
    speed_kmh = models.FloatField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["origin", "destination"], nulls_distinct=False, name="travel_speed_pair_unique"
            ),
            models.CheckConstraint(condition=models.Q(speed_kmh__gt=0), name="travel_speed_positive"),
        ]

    def __str__(self) -> str:
        return f"{self.speed_kmh} km/h from {self.origin_id} to {self.destination_id}"
