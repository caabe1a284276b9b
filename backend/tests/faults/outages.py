"""Each context manager injects one fault into a Deployment, and ends it on exit."""

import os
import re
import signal
from contextlib import contextmanager

from tests.faults.deployment import HTTP_WORKER_COUNT
from tests.waiting import wait_until


@contextmanager
def stop_service(service):
    service.stop()
    try:
        yield
    finally:
        service.start()
        service.wait_until_ready()


def stop_postgres(deployment):
    return stop_service(deployment.postgres)


def stop_redis(deployment):
    return stop_service(deployment.redis)


def stop_celery_worker(deployment):
    return stop_service(deployment.worker)


@contextmanager
def freeze_redis(deployment):
    """Connections stay open and new ones are accepted, but no command is answered."""
    deployment.redis.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        deployment.redis.send_signal(signal.SIGCONT)


@contextmanager
def fail_mail_server(deployment):
    mail_server = deployment.mail_server
    mail_server.refusal_count = 0
    mail_server.is_failing = True
    try:
        wait_until(lambda: mail_server.refusal_count, "a refused SMTP connection")
        yield
    finally:
        mail_server.is_failing = False


@contextmanager
def kill_http_workers(deployment):
    """Kills every worker, because any of them can hold the write that is in flight."""

    def list_worker_pids():
        pids = re.findall(r"Booting worker with pid: (\d+)", deployment.http.read_log())
        return {int(pid) for pid in pids[-HTTP_WORKER_COUNT:]}

    killed_pids = list_worker_pids()
    for pid in killed_pids:
        os.kill(pid, signal.SIGKILL)
    yield
    wait_until(lambda: killed_pids.isdisjoint(list_worker_pids()), "replacement HTTP workers")
