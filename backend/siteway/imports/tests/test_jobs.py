import uuid
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError
from django.utils import timezone

from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.fleet.models import Vehicle
from siteway.fleet.tests.factories import VehicleFactory
from siteway.imports.importers.vehicles import VehicleImporter
from siteway.imports.models import ImportJob, ImportRow
from siteway.imports.tasks import process_import_job, sweep_import_jobs
from siteway.imports.template_files import build_xlsx
from siteway.imports.tests.helpers import (
    CSV_BY_KIND,
    VEHICLES_HEADER,
    confirm_job,
    get_job,
    import_file,
    list_rows,
    post_confirmation,
    post_file,
    preview_file,
    replace_in_first_sheet,
)
from tests.concurrency import run_concurrently
from tests.helpers import UserClient, count_queries

VEHICLES_CSV = CSV_BY_KIND["vehicles"]
REFUSED_LINE = "XX 1,Boat,8,1200,North\n"


def build_vehicles_csv(row_count):
    return VEHICLES_HEADER + "".join(f"KT {index},Van,8,1200,North\n" for index in range(row_count))


def test_preview_saves_nothing(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV)

    assert (job["status"], job["created_count"]) == ("ready", 1)
    assert not Vehicle.objects.exists()


@pytest.mark.parametrize("kind", CSV_BY_KIND)
def test_second_import_changes_nothing(administrator_client, kind):
    import_file(administrator_client, kind, CSV_BY_KIND[kind])

    job = import_file(administrator_client, kind, CSV_BY_KIND[kind])

    assert (job["created_count"], job["updated_count"], job["unchanged_count"]) == (0, 0, 1)


def test_rows_can_be_filtered_by_outcome(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV + REFUSED_LINE)

    assert [row["label"] for row in list_rows(administrator_client, job, outcome="refused")] == ["XX 1"]


def test_preview_summarizes_created_record(administrator_client):
    [row] = list_rows(administrator_client, preview_file(administrator_client, "vehicles", VEHICLES_CSV))

    assert row["summary"] == "Type: Van\nSeats: 8\nPayload (kg): 1200\nHub: North"


def test_preview_names_ignored_columns(administrator_client):
    job = preview_file(administrator_client, "vehicles", "Plate,Seats,Colour\nKT 1,8,Red")

    assert job["ignored_columns"] == ["Colour"]


def test_refused_row_blocks_confirmation(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV + REFUSED_LINE)

    assert post_confirmation(administrator_client, job).json()["code"] == "import_has_refused_rows"


def test_refused_row_can_be_skipped_explicitly(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV + REFUSED_LINE)

    confirm_job(administrator_client, job, can_skip_refused_rows=True)

    assert Vehicle.objects.get().plate == "KT 482 VN"


def test_job_without_preview_cannot_be_confirmed(administrator_client):
    job = post_file(administrator_client, "vehicles", VEHICLES_CSV).json()

    assert post_confirmation(administrator_client, job).json()["code"] == "import_not_ready"


def test_repeated_upload_returns_same_job(administrator_client):
    job_id = uuid.uuid4()

    responses = [post_file(administrator_client, "vehicles", VEHICLES_CSV, id=job_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]


def test_repeated_confirmation_changes_nothing(administrator_client):
    job = import_file(administrator_client, "vehicles", VEHICLES_CSV)

    assert confirm_job(administrator_client, job) == job


def test_change_after_preview_gives_new_preview_instead_of_saving(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV)
    VehicleFactory(plate="KT 482 VN", seat_count=30)

    job = confirm_job(administrator_client, job)

    assert (job["status"], job["preview_version"], job["updated_count"]) == ("ready", 2, 1)
    assert Vehicle.objects.get().seat_count == 30


def test_retried_confirmation_does_not_accept_new_preview(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV)
    VehicleFactory(plate="KT 482 VN")
    confirm_job(administrator_client, job)

    assert post_confirmation(administrator_client, job).json()["code"] == "preview_outdated"


def test_failure_after_writing_saves_nothing(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV)

    with patch.object(VehicleImporter, "announce_changes", side_effect=RuntimeError):
        job = confirm_job(administrator_client, job)

    assert job["status"] == "failed"
    assert not Vehicle.objects.exists()


def test_sweep_retries_job_after_transient_failure(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV)
    with (
        patch.object(VehicleImporter, "announce_changes", side_effect=OperationalError),
        pytest.raises(OperationalError),
    ):
        confirm_job(administrator_client, job)

    sweep_import_jobs()

    assert get_job(administrator_client, job)["status"] == "completed"


def test_sweep_fails_job_after_timeout(administrator_client, time_machine):
    job = post_file(administrator_client, "vehicles", VEHICLES_CSV).json()

    time_machine.move_to(timezone.now() + timedelta(minutes=31))
    sweep_import_jobs()

    assert get_job(administrator_client, job)["status"] == "failed"


def test_sweep_deletes_old_job_with_its_rows(administrator_client, time_machine):
    preview_file(administrator_client, "vehicles", VEHICLES_CSV)

    time_machine.move_to(timezone.now() + timedelta(days=8))
    sweep_import_jobs()

    assert (ImportJob.objects.count(), ImportRow.objects.count()) == (0, 0)


def test_unreadable_file_fails_job_with_its_message(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_HEADER)

    assert (job["status"], job["error_message"]) == ("failed", "This file has no rows under its header.")


def test_file_above_10_mb_is_refused_at_upload(administrator_client):
    assert post_file(administrator_client, "users", b"a" * (10 * 1024 * 1024 + 1)).status_code == 413


def test_highly_compressed_workbook_is_refused_at_upload(administrator_client):
    workbook = build_xlsx({"Staff": [["Name"]]})
    content = replace_in_first_sheet(workbook, b"</row>", b"<c/>" * 1_000_000 + b"</row>")

    assert "too large once unpacked" in post_file(administrator_client, "users", content).json()["message"]


def test_job_is_hidden_from_other_administrator(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV)
    other_client = UserClient(UserFactory(roles=[Role.ADMINISTRATOR]))

    assert get_job(other_client, job)["code"] == "not_found"
    assert post_confirmation(other_client, job).status_code == 404


def test_upload_queues_preview_that_is_published_to_uploader(administrator_client, published_events):
    post_file(administrator_client, "vehicles", VEHICLES_CSV)

    assert published_events == [(administrator_client.user.id, {"type": "changed", "topics": ["imports"]})]


def test_row_list_query_count_is_constant(administrator_client):
    jobs = [preview_file(administrator_client, "vehicles", build_vehicles_csv(row_count)) for row_count in (1, 50)]

    query_counts = {count_queries(administrator_client, f"/api/v1/imports/{job['id']}/rows") for job in jobs}

    assert len(query_counts) == 1


def test_job_list_query_count_is_constant(administrator_client):
    post_file(administrator_client, "vehicles", VEHICLES_CSV)
    expected_count = count_queries(administrator_client, "/api/v1/imports")

    for _ in range(49):
        post_file(administrator_client, "vehicles", VEHICLES_CSV)

    assert count_queries(administrator_client, "/api/v1/imports") == expected_count


@pytest.mark.django_db(transaction=True)
def test_progress_is_visible_before_save_commits(administrator_client):
    job = preview_file(administrator_client, "vehicles", build_vehicles_csv(2000))
    observed_jobs = []

    def observe_job(rows):
        observed_jobs.extend(run_concurrently(lambda: get_job(UserClient(administrator_client.user), job)))

    with patch.object(VehicleImporter, "announce_changes", side_effect=observe_job):
        post_confirmation(administrator_client, job)

    assert [(job["status"], job["progress_percent"]) for job in observed_jobs] == [("saving", 75)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_save_job_once(administrator_client):
    job = preview_file(administrator_client, "vehicles", VEHICLES_CSV)
    ImportJob.objects.update(status="saving")

    run_concurrently(lambda: process_import_job(job["id"]), lambda: process_import_job(job["id"]))

    assert (get_job(administrator_client, job)["status"], Vehicle.objects.count()) == ("completed", 1)
