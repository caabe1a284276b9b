from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from django.db import connection

from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.imports.constants import BATCH_SIZE
from siteway.imports.models import ImportJob, ImportProgress
from siteway.notifications.audiences import select_users
from siteway.notifications.events import publish_change

ItemT = TypeVar("ItemT")

MIN_REPORTED_STEP_PERCENT = 5


def publish_job_change(job: ImportJob) -> None:
    publish_change(topics=[Topic.IMPORTS], audience=select_users(Role.ADMINISTRATOR, job.uploader_id))


class ProgressReporter:
    def __init__(self, job: ImportJob) -> None:
        self.job = job
        self.reported_percent = 0

    def iterate_batches(
        self, items: Sequence[ItemT], *, start_percent: int, end_percent: int
    ) -> Iterator[Sequence[ItemT]]:
        for start_index in range(0, len(items), BATCH_SIZE):
            percent = start_percent + (end_percent - start_percent) * start_index // len(items)
            if len(items) > BATCH_SIZE and percent >= self.reported_percent + MIN_REPORTED_STEP_PERCENT:
                self.report_percent(percent)
            yield items[start_index : start_index + BATCH_SIZE]

    def report_percent(self, percent: int) -> None:
        # Another thread has its own connection, so the write is visible before the job's transaction commits.
        with ThreadPoolExecutor(max_workers=1) as executor:
            executor.submit(self.store_percent, percent).result()
        self.reported_percent = percent

    def store_percent(self, percent: int) -> None:
        try:
            ImportProgress.objects.filter(job=self.job).update(percent=percent)
            publish_job_change(self.job)
        finally:
            connection.close()
