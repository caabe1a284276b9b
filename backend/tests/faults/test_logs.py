import re
from datetime import UTC, datetime

from tests.faults.client import PASSWORD
from tests.faults.outages import stop_redis
from tests.waiting import wait_until

LATITUDE = 4.887654
LONGITUDE = 7.023456
NEW_PASSWORD = "silver-lantern-17"


def test_logs_hold_no_token_password_code_or_position(deployment, company, requestor, mail_server):
    driver = company.create_user("driver")
    trip_id = company.start_trip(requestor, driver)
    requestor.connect_socket()
    requestor.post("/auth/password-code", {"email": requestor.email})
    code = wait_until(lambda: re.search(r"(?m)^\d{8}\b", mail_server.get_text(requestor.email)), "a password code")[0]
    position = {"latitude": LATITUDE, "longitude": LONGITUDE, "speed_kmh": 40}

    with stop_redis(deployment):
        recorded_at = datetime.now(UTC).isoformat()
        driver.post(f"/trips/{trip_id}/positions", {"positions": [{**position, "recorded_at": recorded_at}]})
        requestor.post("/auth/password", {"email": requestor.email, "code": code, "password": NEW_PASSWORD})
        wait_until(lambda: "Could not publish socket events" in deployment.http.read_log(), "a logged failure")

    log_text = "".join(service.read_log() for service in deployment.python_services)
    private_values = [*requestor.tokens.values(), *driver.tokens.values(), PASSWORD, NEW_PASSWORD, code]
    private_values += [deployment.environment["SECRET_KEY"], str(LATITUDE), str(LONGITUDE)]
    assert [value for value in private_values if value in log_text] == []
