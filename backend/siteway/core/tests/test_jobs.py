from unittest.mock import Mock

from kombu.exceptions import OperationalError

from siteway.core import jobs
from siteway.core.circuit_breaker import CircuitBreaker


def test_broker_is_skipped_after_failure(monkeypatch, immediate_commit_hooks):
    monkeypatch.setattr(jobs, "_broker_circuit", CircuitBreaker())
    task = Mock(**{"delay.side_effect": OperationalError("timeout")})

    jobs.enqueue_on_commit(task)
    jobs.enqueue_on_commit(task)

    assert task.delay.call_count == 1
