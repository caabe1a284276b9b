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


def publish_notice(client, version=2, text="# What we record\nYour rides."):
    return client.post("/api/v1/privacy/notices", {"version": version, "text": text})


def test_published_notice_must_be_accepted_by_other_users(administrator_client, requestor_client):
    publish_notice(administrator_client)

    assert requestor_client.get("/api/v1/locations").json()["code"] == "privacy_notice_required"


def test_publisher_keeps_access(administrator_client):
    publish_notice(administrator_client)

    assert administrator_client.get("/api/v1/users").status_code == 200


def test_repeated_publication_creates_one_version(administrator_client):
    first_response = publish_notice(administrator_client)

    second_response = publish_notice(administrator_client)

    assert second_response.json() == first_response.json()
    assert PrivacyNotice.objects.latest("version").version == 2


def test_publication_of_taken_version_with_other_text_conflicts(administrator_client):
    publish_notice(administrator_client)

    assert publish_notice(administrator_client, text="Other").status_code == 409


def test_publication_cannot_skip_a_version(administrator_client):
    assert publish_notice(administrator_client, version=3).json()["code"] == "privacy_version_skipped"


def test_notice_needs_a_paragraph(administrator_client):
    response = publish_notice(administrator_client, text="# One\n\n# Two")

    assert list(response.json()["field_errors"]) == ["text"]
