from datetime import UTC, datetime
from uuid import uuid4

from hypothesis import strategies

from siteway.inspections.history import InspectionRecord

ITEM_CODES = ["brakes", "tyres", "horn"]


def build_record(hour, record_id=None, **answer_by_code):
    """Each answer is "pass", "na", "fail" or "critical"."""
    return InspectionRecord(
        id=record_id or uuid4(),
        inspected_at=datetime(2020, 1, 1, hour, tzinfo=UTC),
        passed_codes={code for code, answer in answer_by_code.items() if answer == "pass"},
        failed_codes={code for code, answer in answer_by_code.items() if answer in ("fail", "critical")},
        critical_codes={code for code, answer in answer_by_code.items() if answer == "critical"},
    )


# Passes are weighted so that vehicles return to service, and the few hours make equal timestamps common.
ANSWERS = strategies.sampled_from(["pass", "pass", "pass", "na", "fail", "critical"])
RECORDS = strategies.builds(
    build_record, strategies.integers(0, 5), strategies.uuids(), **dict.fromkeys(ITEM_CODES, ANSWERS)
)
RECORD_LISTS = strategies.lists(RECORDS, min_size=2, max_size=7, unique_by=lambda record: record.id)
