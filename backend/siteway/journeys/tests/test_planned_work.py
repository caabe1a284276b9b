"""The effect on a journey of an administrator's change to its vehicle or locations."""

import pytest

from siteway.fleet.models import Vehicle
from siteway.journeys.models import Journey
from siteway.journeys.selectors import select_attention_required
from siteway.journeys.tests.factories import create_sent_journey
from siteway.journeys.tests.helpers import fetch_journey

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("payload_kg", "is_flagged"), [(899, True), (900, False)])
def test_journey_is_flagged_when_heaviest_segment_exceeds_reduced_payload(payload_kg, is_flagged):
    journey = create_sent_journey(segments=[{"weight_kg": 900}, {"weight_kg": 400}, {"weight_kg": None}])

    Vehicle.objects.update(payload_kg=payload_kg)

    assert fetch_journey(journey)["is_reassignment_required"] is is_flagged
    assert Journey.objects.filter(select_attention_required()).exists() is is_flagged


@pytest.mark.parametrize("field", ["origin_id", "destination_id"])
def test_journey_is_planned_work_of_its_sites(administrator_client, segment, field):
    response = administrator_client.get(f"/api/v1/locations/{getattr(segment, field)}/planned-work")

    assert response.json()["journey_count"] == 1
