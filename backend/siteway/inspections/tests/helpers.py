import uuid
from datetime import timedelta

from django.utils import timezone

from siteway.inspections.tests.factories import ChecklistTemplateFactory, InspectorFactory
from siteway.photos.tests.factories import PhotoFactory


class InspectionForm:
    """Stands for the form on an inspector's phone, which keeps the items that the template had when it was opened."""

    def __init__(self, client, vehicle, template, campaign=None):
        self.client = client
        self.items = template.items
        self.base_payload = {
            "vehicle_id": str(vehicle.id),
            "template_id": str(template.id),
            "campaign_id": str(campaign.id) if campaign else None,
            "odometer_km": 84_210,
            "signature_name": client.user.name,
        }

    def build_payload(self, result_by_code=None, **overrides):
        """Pass every item that `result_by_code` omits."""
        results = [self.build_result(item, (result_by_code or {}).get(item["code"], "pass")) for item in self.items]
        return {"id": str(uuid.uuid4()), **self.base_payload, "results": results, **overrides}

    def build_result(self, item, result):
        answer = {"code": item["code"], "label": item["label"], "result": result}
        if result == "fail":
            answer |= {"remark": "Worn out", "photo_id": str(PhotoFactory(uploader=self.client.user).id)}
        return answer

    def post_payload(self, payload):
        return self.client.post("/api/v1/inspections", payload)

    def post_results(self, result_by_code=None, **overrides):
        return self.post_payload(self.build_payload(result_by_code, **overrides))

    def submit_results(self, result_by_code=None, **overrides):
        """Post the results, require 201, and return the body."""
        response = self.post_results(result_by_code, **overrides)
        assert response.status_code == 201, response.content
        return response.json()


def build_campaign_payload(**overrides):
    today = timezone.localdate()
    return {
        "title": "Rainy season tyres",
        "focus": "Tread depth and pressure",
        "owner_department": "hse",
        "start_date": today - timedelta(days=7),
        "end_date": today + timedelta(days=7),
        "template_id": ChecklistTemplateFactory().id,
        "inspector_ids": [InspectorFactory().id],
        "vehicle_ids": None,
        **overrides,
    }


def get_past_timestamp(**duration):
    return timezone.now() - timedelta(**duration)


def get_vehicle_status(client, vehicle):
    return client.get(f"/api/v1/vehicles/{vehicle.id}").json()["status"]


def list_rows(client, path, **query):
    response = client.get(f"/api/v1/{path}", query)
    assert response.status_code == 200, response.content
    return response.json()["results"]


def list_ids(client, path, **query):
    return [uuid.UUID(row["id"]) for row in list_rows(client, path, **query)]


def put_template(client, template, **changes):
    payload = {"name": template.name, "items": template.items, "is_active": template.is_active, **changes}
    return client.put(f"/api/v1/checklist-templates/{template.id}", payload)


def list_recipient_ids(published_events, topic):
    return {user_id for user_id, event in published_events if topic in event.get("topics", [])}
