from decimal import Decimal

PLAN_TOLERANCE = Decimal("0.05")


def is_off_plan(quantity: Decimal, *, planned_quantity: Decimal) -> bool:
    return abs(quantity - planned_quantity) > planned_quantity * PLAN_TOLERANCE


def format_quantity(quantity: Decimal) -> str:
    """Format without trailing zeros, such as "120" or "2.5"."""
    return f"{quantity.normalize():f}"
