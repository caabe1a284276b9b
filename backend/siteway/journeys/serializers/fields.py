from decimal import Decimal
from typing import Any

from rest_framework import serializers

from siteway.journeys.constants import QUANTITY_DECIMAL_PLACES, QUANTITY_MAX_DIGITS


class QuantityField(serializers.DecimalField):
    """Reads a decimal comma or point, and writes a point with no trailing zeros."""

    default_error_messages = {
        "invalid": "Enter the quantity as a number.",
        "max_digits": "This quantity has too many digits.",
        "max_whole_digits": "This quantity is too large.",
        "max_decimal_places": "Use at most {max_decimal_places} decimal places.",
    }

    def __init__(self, **options: Any) -> None:
        super().__init__(QUANTITY_MAX_DIGITS, QUANTITY_DECIMAL_PLACES, normalize_output=True, **options)

    def to_internal_value(self, data: Any) -> Decimal:
        return super().to_internal_value(str(data).replace(",", "."))


class ReasonField(serializers.CharField):
    default_error_messages = dict.fromkeys(["required", "blank", "null"], "Give a reason.")
