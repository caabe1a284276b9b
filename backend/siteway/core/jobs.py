import logging
import time
from typing import TYPE_CHECKING, Any

from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)

BROKER_RETRY_DELAY_S = 5

_broker_retry_at = 0.0


def enqueue_on_commit(task: "Task[Any, Any]", *arguments: str) -> None:
    """Enqueue `task` after the commit, without failing the request if Redis is down.

    The message can be lost, so the pending work must be a database row that a periodic task also finds.
    """
    transaction.on_commit(lambda: _enqueue_task(task, arguments))


def _enqueue_task(task: "Task[Any, Any]", arguments: tuple[str, ...]) -> None:
    # After a failure the broker is skipped briefly, so one request waits for at most one timeout.
    global _broker_retry_at
    if time.monotonic() < _broker_retry_at:
        return
    try:
        task.delay(*arguments)
    except (OperationalError, RedisError) as error:
        _broker_retry_at = time.monotonic() + BROKER_RETRY_DELAY_S
        logger.warning("Could not enqueue task %s: %s", task.name, error)
