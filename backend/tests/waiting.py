import time

TIMEOUT_S = 90
POLL_INTERVAL_S = 0.05


def wait_until(predicate, description):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + TIMEOUT_S
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"Timed out after {TIMEOUT_S} s waiting for {description}"
        time.sleep(POLL_INTERVAL_S)
    return result
