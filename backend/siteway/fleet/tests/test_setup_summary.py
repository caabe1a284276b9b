from siteway.accounts.tests.factories import DriverFactory
from siteway.fleet.tests.factories import VehicleFactory
from siteway.locations.tests.factories import LocationFactory


def test_setup_summary_counts_active_records(administrator_client, hub):
    for is_active in (True, False):
        LocationFactory(hub=hub, is_active=is_active)
        VehicleFactory(hub=hub, is_active=is_active, is_out_of_service=True)
        DriverFactory(is_active=is_active)

    assert administrator_client.get("/api/v1/setup/summary").json() == {
        "hub_count": 1,
        "location_count": 1,
        "vehicle_count": 1,
        "out_of_service_count": 1,
        "user_count": 2,
        "planner_count": 0,
        "driver_count": 1,
    }


def test_setup_summary_can_be_limited_to_one_hub(administrator_client, hub):
    VehicleFactory(hub=hub)
    VehicleFactory()

    assert administrator_client.get("/api/v1/setup/summary", {"hub_id": hub.id}).json()["vehicle_count"] == 1
