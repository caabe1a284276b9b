import math
import uuid
from datetime import UTC, date, datetime
from typing import Any, TypeVar

from django.db.models import Model
from rest_framework import serializers

from siteway.core.constants import MAX_NAME_LENGTH

ModelT = TypeVar("ModelT", bound=Model)

SUPPORTED_YEARS = range(1970, 2200)


class InputSerializer(serializers.Serializer[Any]):
    """Checks the shape of a body or query. Rules that need the database belong in services."""


class CreateSerializer(InputSerializer):
    """The body of a create. Its optional client-generated `id` reaches the service as `record_id`."""

    id = serializers.UUIDField(source="record_id", default=uuid.uuid4)


class SearchQuerySerializer(InputSerializer):
    search = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")


class OutputSerializer(serializers.Serializer[Any]):
    """A reply. Read-only fields are required in the OpenAPI file, so the app's types have no optional keys."""

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        fields = super().get_fields()
        for field in fields.values():
            field.read_only = True
        return fields


class ModelOutputSerializer(OutputSerializer, serializers.ModelSerializer[ModelT]):
    """A reply whose fields come from a model."""


def validate_year(value: date) -> None:
    if value.year not in SUPPORTED_YEARS:
        raise serializers.ValidationError("This date is too far in the past or the future.")


class BoundedDateTimeField(serializers.DateTimeField):
    """An input timestamp, converted to UTC so that arithmetic on it is exact across daylight-saving changes."""

    def enforce_timezone(self, value: datetime) -> datetime:
        validate_year(value)
        if value.tzinfo is None:
            raise serializers.ValidationError("This time needs a UTC offset, such as +01:00 or Z.")
        return value.astimezone(UTC)


class BoundedDateField(serializers.DateField):
    """An input date on which date arithmetic cannot overflow."""

    default_validators = [validate_year]


class FiniteFloatField(serializers.FloatField):
    """An input number that refuses "NaN", which passes min_value and max_value."""

    def to_internal_value(self, data: float | int | str) -> float:
        number = super().to_internal_value(data)
        if not math.isfinite(number):
            self.fail("invalid")
        return number


class BoundedListField(serializers.ListField):
    """An input list whose max_length is checked first. ListField would build an error for every item before that."""

    def to_internal_value(self, data: list[Any]) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)


class ErrorBodySerializer(OutputSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))
