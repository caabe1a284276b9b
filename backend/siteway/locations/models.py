from django.db import models
from django.db.models.functions import Lower

from siteway.core.constants import MAX_NAME_LENGTH
from siteway.core.models import BaseModel


class Hub(BaseModel):
    """A planning office. Its planners handle the requests that start at its locations."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    is_active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Lower("name"), name="hub_name_unique", violation_error_message="Another hub has this name."
            )
        ]

    def __str__(self) -> str:
        return self.name


class Location(BaseModel):
    """A company site."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    latitude = models.FloatField()
    longitude = models.FloatField()
    hub = models.ForeignKey(Hub, on_delete=models.PROTECT, related_name="locations")
    is_active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Lower("name"), name="location_name_unique", violation_error_message="Another location has this name."
            ),
            models.CheckConstraint(
                condition=models.Q(latitude__range=(-90, 90), longitude__range=(-180, 180)),
                name="location_coordinates_in_range",
            ),
        ]

    def __str__(self) -> str:
        return self.name
