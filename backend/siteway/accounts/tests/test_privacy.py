from siteway.accounts.models import PrivacyNotice


def test_new_notice_version_blocks_other_calls(requestor_client):
    PrivacyNotice.objects.create(version=2, text="New")

    response = requestor_client.get("/api/v1/locations")

    assert response.status_code == 403
    assert response.json()["code"] == "privacy_notice_required"


def test_profile_reports_unaccepted_notice(requestor_client):
    PrivacyNotice.objects.create(version=2, text="New")

    assert requestor_client.get("/api/v1/me").json()["has_accepted_privacy_notice"] is False


def test_acknowledgement_restores_access(requestor_client):
    PrivacyNotice.objects.create(version=2, text="New")

    requestor_client.post("/api/v1/privacy/ack", {"version": 2})

    assert requestor_client.get("/api/v1/locations").status_code == 200


def test_acknowledgement_of_outdated_version_is_refused(requestor_client):
    PrivacyNotice.objects.create(version=2, text="New")

    response = requestor_client.post("/api/v1/privacy/ack", {"version": 1})

    assert response.json()["code"] == "privacy_version_outdated"
