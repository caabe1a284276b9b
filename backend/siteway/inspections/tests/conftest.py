import pytest

from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.models import ChecklistTemplate
from siteway.inspections.tests.factories import BRAKES, HORN, TYRES, CampaignFactory
from siteway.inspections.tests.helpers import InspectionForm


@pytest.fixture
def vehicle(hub):
    return VehicleFactory(hub=hub)


@pytest.fixture
def routine_template(db):
    """Has three items. A transactional test empties the tables, including the template that a migration added."""
    values = {"name": "Routine inspection", "items": [BRAKES, TYRES, HORN]}
    return ChecklistTemplate.objects.update_or_create(is_routine=True, defaults=values)[0]


@pytest.fixture
def campaign(inspector_client, vehicle):
    return CampaignFactory(inspectors=[inspector_client.user], vehicles=[vehicle])


@pytest.fixture
def routine_form(inspector_client, vehicle, routine_template):
    return InspectionForm(inspector_client, vehicle, routine_template)


@pytest.fixture
def campaign_form(inspector_client, vehicle, campaign):
    return InspectionForm(inspector_client, vehicle, campaign.template, campaign)
