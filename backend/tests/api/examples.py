"""A valid call to each route. A route without an entry needs only the default path parameters."""

import json
from dataclasses import dataclass, field, replace

from django.core.serializers.json import DjangoJSONEncoder

from siteway.accounts.tests.factories import PASSWORD
from siteway.commute_requests.tests.clock import get_time
from siteway.core.roles import Role
from siteway.imports.tests.helpers import CSV_BY_KIND
from siteway.inspections.tests.factories import HORN
from siteway.journeys.tests.helpers import build_event_payload
from siteway.photos.tests.factories import build_sideways_jpeg
from siteway.trips.tests.scenario import build_sample
from tests.api.company import PASSWORD_CODE

REASON = {"reason": "The shift moved"}
PHOTO_CONTENT = build_sideways_jpeg()


@dataclass(frozen=True)
class Example:
    body: dict | None = None
    path_parameters: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    file_content: bytes | None = None


def build_example(company, route, role):
    example_by_route = {
        **build_account_examples(company),
        **build_administration_examples(company),
        **build_ride_examples(company),
        **build_journey_examples(company, role),
        **build_inspection_examples(company),
    }
    example = example_by_route.get(route, Example())
    parameters = {**build_default_path_parameters(company), **example.path_parameters}
    return replace(
        example,
        path_parameters={name: str(value) for name, value in parameters.items() if f"{{{name}}}" in route},
        query=convert_to_json_types(example.query),
        body=convert_to_json_types(example.body),
    )


def convert_to_json_types(value):
    return json.loads(json.dumps(value, cls=DjangoJSONEncoder))


def build_default_path_parameters(company):
    return {
        "campaign_id": company.campaign.id,
        "defect_id": company.defect["id"],
        "driver_id": company.driver.id,
        "event_id": company.driver_event.id,
        "hub_id": company.hub.id,
        "inspection_id": company.inspection["id"],
        "job_id": company.import_job["id"],
        "journey_id": company.journey.id,
        "location_id": company.origin.id,
        "photo_id": company.defect["photo_id"],
        "request_id": company.running_trip.requests[0].id,
        "run_id": company.suggestion.run_id,
        "segment_id": company.segment.id,
        "sequence": 2,
        "template_id": company.campaign.template_id,
        "trip_id": company.running_trip.id,
        "user_id": company.driver.id,
        "vehicle_id": company.vehicle.id,
    }


def build_account_examples(company):
    return {
        "POST /auth/login": Example({"email": company.driver.email, "password": PASSWORD}),
        "POST /auth/refresh": Example({"refresh": company.refresh_token}),
        "POST /auth/logout": Example({"refresh": company.refresh_token}),
        "POST /auth/password-code": Example({"email": company.driver.email}),
        "POST /auth/password": Example(
            {"email": company.invited_user.email, "code": PASSWORD_CODE, "password": PASSWORD}
        ),
        "POST /me/password": Example({"current_password": PASSWORD, "new_password": f"new-{PASSWORD}"}),
        "POST /privacy/ack": Example({"version": company.privacy_version}),
        "POST /push/registrations": Example({"token": "installation-1"}),
    }


def build_administration_examples(company):
    hub_id = company.hub.id
    location = {"name": "Jetty 2", "latitude": 4.8, "longitude": 7.0, "hub_id": hub_id}
    vehicle = {"plate": "KT 482 VN", "type": "van", "seat_count": 6, "payload_kg": 900, "hub_id": hub_id}
    user = {
        "name": "Amara Okoye",
        "email": "amara@example.com",
        "employee_number": "A-1",
        "roles": [Role.CLERK],
        "hub_id": hub_id,
        "location_ids": [company.origin.id],
    }
    return {
        "POST /hubs": Example({"name": "South"}),
        "PATCH /hubs/{hub_id}": Example({"name": "South"}),
        "POST /locations": Example(location),
        "PATCH /locations/{location_id}": Example(location),
        "POST /vehicles": Example(vehicle),
        "PATCH /vehicles/{vehicle_id}": Example(vehicle),
        "POST /users": Example(user),
        "PATCH /users/{user_id}": Example(user),
        "POST /users/{user_id}/invitation": Example(path_parameters={"user_id": company.invited_user.id}),
        "POST /privacy/notices": Example({"version": company.privacy_version + 1, "text": "New text"}),
        "POST /imports": Example({"kind": "users"}, file_content=CSV_BY_KIND["users"].encode()),
        "GET /imports/guide": Example(query={"kind": "users"}),
        "GET /imports/template": Example(query={"kind": "users"}),
        "POST /imports/{job_id}/confirm": Example({"preview_version": company.import_job["preview_version"]}),
    }


def build_ride_examples(company):
    assigned_trip = {"trip_id": company.assigned_trip.id, "request_id": company.assigned_trip.requests[0].id}
    assignment = {"vehicle_id": company.spare_vehicle.id, "driver_id": company.driver.id}
    period = {"starts_at": get_time(100), "ends_at": get_time(140)}
    commute_request = {
        "pickup_location_id": company.origin.id,
        "dropoff_location_id": company.destination.id,
        "pickup_at": get_time(180),
        "passenger_count": 1,
    }
    return {
        "GET /availability/vehicles": Example(query=period),
        "GET /availability/drivers": Example(query=period),
        "POST /requests": Example(commute_request),
        "POST /requests/{request_id}/cancel": Example(REASON, assigned_trip),
        "POST /trips": Example(company.unsaved_trip.payload),
        "POST /trips/proposal": Example(company.unsaved_trip.payload),
        "PUT /trips/{trip_id}": Example(company.unsaved_trip.payload, assigned_trip),
        "POST /trips/{trip_id}/reassign": Example(assignment, assigned_trip),
        "POST /trips/{trip_id}/cancel": Example(REASON, assigned_trip),
        "POST /trips/{trip_id}/passengers/{request_id}/outcome": Example({"outcome": "picked_up"}),
        "POST /trips/{trip_id}/positions": Example({"positions": [build_sample(minutes=1)]}),
        "POST /trips/{trip_id}/close": Example(REASON),
        "POST /suggestion-runs/{run_id}/trips": Example({"suggestion_ids": [company.suggestion.id]}),
    }


def build_journey_examples(company, role):
    draft_journey = {"journey_id": company.draft_journey.id}
    own_event = company.clerk_event if role == Role.CLERK else company.driver_event
    assignment = {"vehicle_id": company.spare_vehicle.id, "driver_id": company.driver.id}
    segment = {
        "origin_id": company.origin.id,
        "destination_id": company.destination.id,
        "cargo": "Cement",
        "planned_quantity": "12.5",
        "quantity_unit": "bags",
        "planned_start_at": get_time(900),
        "planned_end_at": get_time(960),
    }
    return {
        "POST /journeys": Example({**assignment, "segments": [segment]}),
        "PUT /journeys/{journey_id}": Example({**assignment, "segments": [segment]}, draft_journey),
        "DELETE /journeys/{journey_id}": Example(path_parameters=draft_journey),
        "POST /journeys/{journey_id}/send": Example(path_parameters=draft_journey),
        "POST /journeys/{journey_id}/reassign": Example(assignment),
        "POST /journeys/{journey_id}/cancel": Example(REASON),
        "POST /segments/{segment_id}/events": Example(build_event_payload("load_end")),
        "POST /segments/{segment_id}/corrections": Example(build_event_payload("load_end", **REASON)),
        "POST /photos": Example(file_content=PHOTO_CONTENT),
        "PUT /segment-events/{event_id}/photo": Example({"photo_id": own_event.photo_id}, {"event_id": own_event.id}),
    }


def build_inspection_examples(company):
    draft_campaign = {"campaign_id": company.draft_campaign.id}
    template = {"name": "Horn check", "items": [HORN], "is_active": True}
    campaign = {
        "title": "Rainy season tyres",
        "focus": "Tread depth",
        "owner_department": "hse",
        "start_date": company.campaign.start_date,
        "end_date": company.campaign.end_date,
        "template_id": company.campaign.template_id,
        "inspector_ids": [company.user_by_role[Role.INSPECTOR].id],
        "vehicle_ids": [company.vehicle.id],
    }
    return {
        "POST /inspections": Example(company.unsent_inspection),
        "POST /checklist-templates": Example(template),
        "PUT /checklist-templates/{template_id}": Example(template),
        "POST /campaigns": Example(campaign),
        "PATCH /campaigns/{campaign_id}": Example(campaign, draft_campaign),
        "POST /campaigns/{campaign_id}/publish": Example(path_parameters=draft_campaign),
        "POST /campaigns/{campaign_id}/discard": Example(path_parameters=draft_campaign),
    }
