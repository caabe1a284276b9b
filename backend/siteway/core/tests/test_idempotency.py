import uuid

import pytest

from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.locations.models import Hub
from tests.concurrency import run_concurrently
from tests.helpers import UserClient


@pytest.fixture
def payload():
    return {"id": str(uuid.uuid4()), "name": "North"}


def test_repeated_create_answers_200_with_stored_record(administrator_client, payload):
    first_response = administrator_client.post("/api/v1/hubs", payload)

    second_response = administrator_client.post("/api/v1/hubs", payload)

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_same_id_with_other_content_answers_409(administrator_client, payload):
    administrator_client.post("/api/v1/hubs", payload)

    response = administrator_client.post("/api/v1/hubs", {**payload, "name": "South"})

    assert response.status_code == 409


def test_same_id_from_other_user_answers_409(administrator_client, payload):
    administrator_client.post("/api/v1/hubs", payload)

    response = UserClient(UserFactory(roles=[Role.ADMINISTRATOR])).post("/api/v1/hubs", payload)

    assert response.status_code == 409


def test_id_of_record_without_key_answers_409(administrator_client, hub):
    response = administrator_client.post("/api/v1/hubs", {"id": str(hub.id), "name": "Other"})

    assert response.status_code == 409


def test_refused_create_can_be_corrected_under_same_id(administrator_client, hub, payload):
    administrator_client.post("/api/v1/hubs", {**payload, "name": hub.name})

    assert administrator_client.post("/api/v1/hubs", payload).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_record(administrator_client, payload):
    def post_hub():
        return UserClient(administrator_client.user).post("/api/v1/hubs", payload).status_code

    status_codes = run_concurrently(*[post_hub] * 4)

    assert sorted(status_codes) == [200, 200, 200, 201]
    assert Hub.objects.filter(name="North").count() == 1
