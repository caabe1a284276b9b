import pytest

from siteway.fleet.tests.factories import ReservationFactory
from siteway.imports.tests.helpers import LOCATIONS_HEADER, import_file, preview_errors
from siteway.locations.models import Location
from siteway.locations.tests.factories import HubFactory, LocationFactory


def test_semicolon_file_with_decimal_commas_is_imported(administrator_client, hub):
    import_file(administrator_client, "locations", "name;lat;lng;hub\nPipe Yard;4,815;-7,05;NORTH\n")

    assert Location.objects.values_list("name", "latitude", "longitude", "hub").get() == (
        "Pipe Yard",
        4.815,
        -7.05,
        hub.id,
    )


def test_location_name_matches_despite_case_spacing_and_apostrophe(administrator_client):
    LocationFactory(name="King's Yard")

    import_file(administrator_client, "locations", "Name,Latitude\nKING’S  YARD,5.5")

    assert Location.objects.values_list("name", "latitude").get() == ("King's Yard", 5.5)


@pytest.mark.parametrize(
    ("line", "expected_column"),
    [
        pytest.param("Depot,91,7,North", "Latitude", id="out of range"),
        pytest.param("Depot,4,7,Closed", "Hub", id="inactive hub"),
        pytest.param("Depot,4,8,7,1,North", None, id="unquoted decimal commas"),
    ],
)
def test_invalid_location_is_refused(administrator_client, line, expected_column):
    HubFactory(name="Closed", is_active=False)

    [(_, column, _)] = preview_errors(administrator_client, "locations", LOCATIONS_HEADER + line)

    assert column == expected_column


def test_affected_work_is_previewed_and_reported_to_planner(administrator_client, planner_client, hub):
    reservation = ReservationFactory(hub=hub, location_ids=[LocationFactory(name="Pipe Yard").id])

    job = import_file(administrator_client, "locations", "Name,Active\nPipe Yard,No")

    assert job["affected_work_count"] == 1
    assert planner_client.user.notifications.get().target_id == reservation.id
