import time

RETRY_DELAY_S = 5


class CircuitBreaker:
    """Is open for RETRY_DELAY_S after a failure. Callers skip the failing service while it is open."""

    def __init__(self) -> None:
        self._retry_at = 0.0

    @property
    def is_open(self) -> bool:
        return time.monotonic() < self._retry_at

    def record_failure(self) -> None:
        self._retry_at = time.monotonic() + RETRY_DELAY_S
