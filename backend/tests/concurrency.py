"""A test that uses these needs @pytest.mark.django_db(transaction=True)."""

import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection, transaction

from tests.waiting import TIMEOUT_S, wait_until

RACING_CLIENT_COUNT = 20


def run_concurrently(*functions):
    """Start `functions` together, each on its own connection, and return their results in order."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(TIMEOUT_S)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_overlapping(first_call, second_call):
    """Commit `first_call` only once `second_call` waits for one of its locks. Return the result of `second_call`."""
    first_call_returned = threading.Event()

    @transaction.atomic
    def run_first_call():
        first_call()
        first_call_returned.set()
        wait_until(is_blocking_another_connection, "second_call to wait for a lock")

    def run_second_call():
        first_call_returned.wait(TIMEOUT_S)
        return second_call()

    return run_concurrently(run_first_call, run_second_call)[1]


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None
