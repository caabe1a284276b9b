import pytest

from siteway.journeys.tests.helpers import (
    fetch_segment,
    post_event,
    record_event,
    record_events_through,
)


def set_planned_quantity(segment, planned_quantity):
    segment.planned_quantity = planned_quantity
    segment.save()


@pytest.mark.parametrize("event_type", ["load_end", "unload_end"])
@pytest.mark.parametrize(("planned_quantity", "quantity"), [("2", "2.1"), ("2", "1.9"), ("100", "95")])
def test_quantity_within_five_percent_needs_no_remark(driver_client, segment, event_type, planned_quantity, quantity):
    record_events_through(segment, "unload_start")
    set_planned_quantity(segment, planned_quantity)

    assert post_event(driver_client, segment, event_type, quantity=quantity).status_code == 201


@pytest.mark.parametrize("event_type", ["load_end", "unload_end"])
@pytest.mark.parametrize("quantity", ["94.9", "105.001", "0"])
def test_quantity_beyond_five_percent_needs_remark(driver_client, segment, event_type, quantity):
    record_events_through(segment, "unload_start")

    response = post_event(driver_client, segment, event_type, quantity=quantity, remark="  ")

    assert response.json()["field_errors"] == {
        "remark": [f"Add a remark: {quantity} differs from the planned 100 by more than 5%."]
    }


@pytest.mark.parametrize("quantity", ["12,5", "12.5", "12.500", 12.5])
def test_quantity_accepts_decimal_comma_or_point(driver_client, segment, quantity):
    set_planned_quantity(segment, "12.5")
    record_events_through(segment, "load_start")

    record_event(driver_client, segment, "load_end", quantity=quantity)

    assert fetch_segment(segment)["loaded_quantity"] == "12.5"


@pytest.mark.parametrize("quantity", [None, "", "ten", "NaN", "-1", "1,000.5", "99.9999", "1000000000", [100]])
def test_missing_or_invalid_end_quantity_is_field_error(driver_client, segment, quantity):
    record_events_through(segment, "load_start")

    response = post_event(driver_client, segment, "load_end", quantity=quantity, remark="Counted twice")

    assert response.status_code == 422
    assert list(response.json()["field_errors"]) == ["quantity"]
