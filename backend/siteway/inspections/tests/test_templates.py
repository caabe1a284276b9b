import pytest

from siteway.inspections.tests.factories import BRAKES, HORN, TYRES, ChecklistTemplateFactory
from siteway.inspections.tests.helpers import get_past_timestamp, list_ids, put_template

MIRRORS = {"code": "mirrors", "label": "Mirrors", "is_critical": False}


def post_template(client, items):
    return client.post("/api/v1/checklist-templates", {"name": "Tyre check", "items": items})


def test_new_installation_has_routine_template(inspector_client):
    template = inspector_client.get("/api/v1/checklist-templates/routine").json()

    assert template["item_count"] == 16
    assert [item["label"] for item in template["items"] if item["is_critical"]] == [
        "Service brakes",
        "Parking brake",
        "Steering",
        "Tyres",
        "Wheels",
        "Seat belts",
        "Fuel system",
        "Suspension and frame",
    ]


def test_created_template_keeps_item_order(campaign_owner_client):
    response = post_template(campaign_owner_client, [TYRES, HORN, BRAKES])

    assert (response.status_code, response.json()["items"]) == (201, [TYRES, HORN, BRAKES])


@pytest.mark.parametrize(("item_count", "expected_status"), [(0, 422), (200, 201), (201, 422)])
def test_template_has_1_to_200_items(campaign_owner_client, item_count, expected_status):
    items = [{"code": f"item_{index}", "label": f"Item {index}"} for index in range(item_count)]

    assert post_template(campaign_owner_client, items).status_code == expected_status


def test_duplicate_item_code_is_rejected(campaign_owner_client):
    response = post_template(campaign_owner_client, [HORN, HORN])

    assert response.json()["field_errors"] == {"items": ["Horn is on the checklist more than once."]}


def test_edited_routine_template_reaches_inspectors(campaign_owner_client, inspector_client, routine_template):
    put_template(campaign_owner_client, routine_template, items=[MIRRORS])

    assert inspector_client.get("/api/v1/checklist-templates/routine").json()["items"] == [MIRRORS]


def test_routine_template_cannot_be_deactivated(campaign_owner_client, routine_template):
    response = put_template(campaign_owner_client, routine_template, is_active=False)

    assert response.json()["code"] == "routine_template_required"


def test_deactivated_template_leaves_active_list(campaign_owner_client, routine_template):
    put_template(campaign_owner_client, ChecklistTemplateFactory(), is_active=False)

    assert list_ids(campaign_owner_client, "checklist-templates", is_active=True) == [routine_template.id]


def test_inspection_on_deactivated_template_is_accepted(campaign_owner_client, campaign, campaign_form):
    put_template(campaign_owner_client, campaign.template, is_active=False)

    assert campaign_form.post_results().status_code == 201


def test_form_opened_before_two_edits_keeps_its_labels(campaign_owner_client, routine_template, routine_form):
    put_template(campaign_owner_client, routine_template, items=[{**BRAKES, "label": "Foot brake"}, MIRRORS])
    put_template(campaign_owner_client, routine_template, items=[MIRRORS])

    inspection = routine_form.submit_results()

    assert [result["label"] for result in inspection["results"]] == ["Brakes", "Tyres", "Horn"]


def test_criticality_follows_the_template_at_inspection_time(campaign_owner_client, routine_template, routine_form):
    put_template(campaign_owner_client, routine_template, items=[{**HORN, "is_critical": True}])

    inspection = routine_form.submit_results(
        {"brakes": "fail", "horn": "fail"}, inspected_at=get_past_timestamp(hours=1)
    )

    assert [result["code"] for result in inspection["results"] if result["is_critical"]] == ["brakes"]
