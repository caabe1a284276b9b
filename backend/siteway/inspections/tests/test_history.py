from hypothesis import given, settings, strategies

from siteway.inspections.history import replay_inspections
from siteway.inspections.tests.strategies import RECORD_LISTS, build_record

property_settings = settings(derandomize=True, deadline=None, max_examples=300)


@property_settings
@given(records=RECORD_LISTS, data=strategies.data())
def test_history_is_independent_of_input_order(records, data):
    shuffled_records = data.draw(strategies.permutations(records))

    assert replay_inspections(shuffled_records) == replay_inspections(records)


@property_settings
@given(records=RECORD_LISTS)
def test_defect_is_open_exactly_when_a_fail_has_no_later_pass(records):
    expected_codes = {
        code for record in records for code in record.failed_codes if not has_later_pass(records, record, code)
    }

    assert replay_inspections(records).open_defect_by_code.keys() == expected_codes


@property_settings
@given(records=RECORD_LISTS)
def test_vehicle_in_service_has_a_later_pass_for_each_critical_fail(records):
    has_uncleared_critical_fail = any(
        not has_later_pass(records, record, code) for record in records for code in record.critical_codes
    )

    assert replay_inspections(records).is_out_of_service or not has_uncleared_critical_fail


@property_settings
@given(records=RECORD_LISTS)
def test_additional_inspection_never_merges_two_defects(records):
    previous_defects = replay_inspections(records[:-1]).defects
    previous_fails = {(defect.code, defect.failed_inspections[-1].id) for defect in previous_defects}

    defects = replay_inspections(records).defects

    for defect in defects:
        assert len({(defect.code, record.id) for record in defect.failed_inspections} & previous_fails) <= 1


def has_later_pass(records, failed_record, code):
    return any(code in record.passed_codes and record.inspected_at > failed_record.inspected_at for record in records)


def test_repeated_fail_joins_the_open_defect():
    records = [build_record(9, horn="fail"), build_record(10, horn="fail")]

    [defect] = replay_inspections(records).defects

    assert defect.failed_inspections == records


def test_fail_after_a_pass_opens_a_new_defect():
    records = [build_record(9, horn="fail"), build_record(10, horn="pass"), build_record(11, horn="fail")]

    history = replay_inspections(records)

    assert [defect.closing_inspection for defect in history.defects] == [records[1], None]


def test_defect_stays_critical_after_a_minor_fail():
    history = replay_inspections([build_record(9, horn="critical"), build_record(10, horn="fail")])

    assert history.open_defect_by_code["horn"].is_critical


def test_pass_at_the_time_of_a_critical_fail_does_not_clear_it():
    history = replay_inspections([build_record(9, brakes="critical"), build_record(9, brakes="pass")])

    assert history.is_out_of_service


def test_passing_one_of_two_critical_defects_keeps_vehicle_out_of_service():
    records = [build_record(9, brakes="critical", tyres="critical"), build_record(10, brakes="pass")]

    assert replay_inspections(records).is_out_of_service


def test_open_minor_defect_does_not_prevent_return_to_service():
    records = [build_record(9, brakes="critical", horn="fail"), build_record(10, brakes="pass", horn="na")]

    assert not replay_inspections(records).is_out_of_service


def test_only_an_inspection_without_a_fail_returns_vehicle_to_service():
    records = [
        build_record(8, brakes="pass", horn="fail"),
        build_record(9, brakes="critical", horn="pass"),
        build_record(10, brakes="pass", horn="fail"),
        build_record(11, brakes="pass", horn="pass"),
    ]

    effects = list(replay_inspections(records).effect_by_inspection_id.values())

    assert effects == ["kept_in_service", "taken_out_of_service", "kept_out_of_service", "returned_to_service"]
