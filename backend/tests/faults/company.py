import uuid
from datetime import UTC, datetime, timedelta

from tests.faults.client import PASSWORD, ApiClient

ADMINISTRATOR_EMAIL = "admin@example.com"


class Company:
    """A hub with two locations and a planner, created through the API."""

    def __init__(self, deployment):
        self.deployment = deployment
        options = [f"--email={ADMINISTRATOR_EMAIL}", "--name=Ada Admin", "--employee-number=1"]
        deployment.run_command("create_administrator", *options, ADMINISTRATOR_PASSWORD=PASSWORD)
        self.administrator = ApiClient(deployment, ADMINISTRATOR_EMAIL)
        self.hub_id = self.administrator.post("/hubs", {"name": "North"})["id"]
        self.camp_id = self.create_record("/locations", name="Camp", latitude=4.89, longitude=7.02)
        self.office_id = self.create_record("/locations", name="Office", latitude=4.85, longitude=7.04)
        self.planner = self.create_user("planner")

    def create_record(self, path, **fields):
        return self.administrator.post(path, {"hub_id": self.hub_id, **fields})["id"]

    def create_user(self, role):
        number = uuid.uuid4().hex[:8]
        email = f"{role}.{number}@example.com"
        self.create_record(
            "/users",
            email=email,
            password=PASSWORD,
            name="Zoe Tester",
            employee_number=number,
            roles=[role],
            is_commute_entitled=role == "requestor",
        )
        return ApiClient(self.deployment, email)

    def build_request_body(self):
        return {
            "id": str(uuid.uuid4()),
            "pickup_location_id": self.camp_id,
            "dropoff_location_id": self.office_id,
            "pickup_at": (datetime.now(UTC) + timedelta(hours=2)).isoformat(),
            "passenger_count": 1,
        }

    def start_trip(self, requestor, driver):
        """Book, assign and start a ride, and return the trip's id."""
        request_ids = [requestor.post("/requests", self.build_request_body())["id"]]
        stops = self.planner.post("/trips/proposal", {"request_ids": request_ids})["stops"]
        body = {
            "request_ids": request_ids,
            "vehicle_id": self.create_record("/vehicles", plate="KT 1", type="van", seat_count=8, payload_kg=900),
            "driver_id": driver.get("/me")["id"],
            "stops": [{"location_id": stop["location"]["id"], "planned_at": stop["planned_at"]} for stop in stops],
        }
        trip_id = self.planner.post("/trips", body)["id"]
        driver.post(f"/trips/{trip_id}/start", {})
        return trip_id
