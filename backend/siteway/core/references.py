from siteway.core.models import ReferenceNumber

REFERENCE_OFFSET = 1000


def generate_reference(prefix: str) -> str:
    """Return a short unique reference, such as "T-2318" for prefix "T"."""
    return f"{prefix}-{REFERENCE_OFFSET + ReferenceNumber.objects.create().pk}"
