import json
import time
import uuid
from contextlib import ExitStack

import pytest

from siteway.notifications.tasks import deliver_pending_notifications
from tests.faults.client import ApiClient
from tests.faults.outages import (
    fail_mail_server,
    freeze_redis,
    kill_http_workers,
    stop_celery_worker,
    stop_postgres,
    stop_redis,
)
from tests.faults.writer import Writer
from tests.production import run_python
from tests.waiting import TIMEOUT_S, wait_until


def assert_stored_once(writer):
    expected_ids = sorted(writer.acknowledged_ids)
    commute_requests = writer.requestor.list_rows("/requests")
    assert sorted(row["id"] for row in commute_requests) == expected_ids
    assert {row["status"] for row in commute_requests} == {"cancelled"}
    assert sorted(row["target_id"] for row in writer.requestor.list_rows("/notifications")) == expected_ids


def assert_emailed(writer, mail_server):
    def has_every_email():
        text = mail_server.get_text(writer.requestor.email)
        return all(request_id in text for request_id in writer.acknowledged_ids)

    wait_until(has_every_email, "an email for each acknowledged write")


def assert_socket_delivers(socket, company, requestor):
    """An HTTP worker publishes "changed", and the Celery worker publishes "notification"."""
    missing_types = {"changed", "notification"}
    deadline = time.monotonic() + TIMEOUT_S
    with Writer(company, requestor):
        while missing_types:
            missing_types.discard(json.loads(socket.recv(deadline - time.monotonic()))["type"])


@pytest.mark.parametrize(
    "inject_fault", [stop_redis, freeze_redis, stop_celery_worker, fail_mail_server, kill_http_workers]
)
def test_writes_during_fault_are_stored_once_and_emailed(inject_fault, deployment, company, requestor, mail_server):
    # The writes end before the fault does, so only the periodic task can deliver the pending emails.
    with ExitStack() as fault_stack, Writer(company, requestor) as writer:
        writer.wait_for_writes()
        fault_stack.enter_context(inject_fault(deployment))
        writer.wait_for_writes()

    assert_stored_once(writer)
    assert_emailed(writer, mail_server)


def test_writes_around_postgres_restart_are_stored_once_and_emailed(deployment, company, requestor, mail_server):
    with Writer(company, requestor) as writer:
        writer.wait_for_writes()
        deployment.postgres.stop()
        deployment.start_services()
        writer.wait_for_writes()

    assert_stored_once(writer)
    assert_emailed(writer, mail_server)


def test_health_answers_503_without_postgres(deployment, requestor):
    with stop_postgres(deployment):
        status, body = requestor.send_request("GET", "/health")

    assert (status, body["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("inject_fault", [stop_redis, freeze_redis])
def test_sign_in_read_and_save_succeed_without_redis(inject_fault, deployment, company, requestor):
    with inject_fault(deployment):
        client = ApiClient(deployment, requestor.email)
        request_id = client.post("/requests", company.build_request_body())["id"]
        company.planner.post(f"/requests/{request_id}/cancel", {"reason": "No vehicle"})

        assert client.get(f"/requests/{request_id}")["status"] == "cancelled"
        assert client.get("/health") == {"is_redis_reachable": False}


@pytest.mark.parametrize("inject_fault", [stop_redis, freeze_redis])
def test_open_socket_delivers_after_redis_outage(inject_fault, deployment, company, requestor):
    socket = requestor.connect_socket()

    with inject_fault(deployment), Writer(company, company.create_user("requestor")) as writer:
        writer.wait_for_writes()

    assert_socket_delivers(socket, company, requestor)


@pytest.mark.parametrize("inject_fault", [stop_redis, freeze_redis])
def test_socket_opened_during_redis_outage_delivers_afterwards(inject_fault, deployment, company, requestor):
    with inject_fault(deployment):
        socket = requestor.connect_socket()

    assert_socket_delivers(socket, company, requestor)


def test_worker_with_unacknowledged_task_survives_redis_restart(deployment, company, requestor):
    # A worker acknowledges a task only when its countdown ends.
    command = f"-m celery --app config call {deliver_pending_notifications.name} --countdown 50"
    task_id = uuid.UUID(run_python(*command.split(), environment=deployment.environment).stdout.strip())
    wait_until(lambda: str(task_id) in deployment.worker.read_log(), "the worker to receive the task")

    with stop_redis(deployment), Writer(company, company.create_user("requestor")) as writer:
        writer.wait_for_writes()

    assert_socket_delivers(requestor.connect_socket(), company, requestor)


def test_socket_replaced_during_redis_outage_delivers_afterwards(deployment, company, requestor):
    socket = requestor.connect_socket()

    with stop_redis(deployment):
        socket.close()

    assert_socket_delivers(requestor.connect_socket(), company, requestor)
