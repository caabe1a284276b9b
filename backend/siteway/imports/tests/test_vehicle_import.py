import pytest

from siteway.fleet.models import Vehicle
from siteway.fleet.tests.factories import ReservationFactory, VehicleFactory
from siteway.imports.tests.helpers import CSV_BY_KIND, VEHICLES_HEADER, import_file, preview_errors


def test_update_by_normalized_plate_changes_only_listed_columns(administrator_client):
    VehicleFactory(plate="KT 482 VN", is_out_of_service=True, odometer_km=1000)
    stored_values = Vehicle.objects.values().get()

    import_file(administrator_client, "vehicles", "Plate,Seats\nkt-482vn,12")

    assert Vehicle.objects.values().get() == {**stored_values, "seat_count": 12}


def test_both_rows_with_same_plate_are_refused(administrator_client):
    content = CSV_BY_KIND["vehicles"] + "kt482vn,Bus,30,0,North"

    assert preview_errors(administrator_client, "vehicles", content) == [
        (2, "Plate", "Row 3 has the same plate. Keep only one."),
        (3, "Plate", "Row 2 has the same plate. Keep only one."),
    ]


def test_every_invalid_cell_of_row_is_reported(administrator_client):
    errors = preview_errors(administrator_client, "vehicles", VEHICLES_HEADER + "KT 1,Boat,-1,1.200,")

    assert {column for _, column, _ in errors} == {"Type", "Seats", "Payload (kg)", "Hub"}


@pytest.mark.parametrize("content", ["Plate,Active\nKT 1,No", "Plate,Seats\nKT 1,2"])
def test_affected_work_is_previewed_and_reported_to_planner(administrator_client, planner_client, hub, content):
    reservation = ReservationFactory(hub=hub, vehicle__plate="KT 1", required_seat_count=3)

    job = import_file(administrator_client, "vehicles", content)

    assert job["affected_work_count"] == 1
    assert planner_client.user.notifications.get().target_id == reservation.id
