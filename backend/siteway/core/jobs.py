import logging
from typing import TYPE_CHECKING, Any

from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

from siteway.core.circuit_breaker import CircuitBreaker

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)

# Limits a request to one broker timeout, however many tasks it enqueues.
_broker_circuit = CircuitBreaker()


def enqueue_on_commit(task: "Task[Any, Any]", *arguments: str) -> None:
    """Enqueue `task` after the commit, without failing the request if Redis is down.

    The message can be lost, so the pending work must be a database row that a periodic task also finds.
    """
    transaction.on_commit(lambda: _enqueue_task(task, arguments))


def _enqueue_task(task: "Task[Any, Any]", arguments: tuple[str, ...]) -> None:
    if _broker_circuit.is_open:
        return
    try:
        task.delay(*arguments)
    except (OperationalError, RedisError) as error:
        _broker_circuit.record_failure()
        logger.warning("Could not enqueue task %s: %s", task.name, error)
