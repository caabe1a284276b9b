from siteway.accounts.models import PasswordCode
from siteway.accounts.password_code_mail import hash_code
from siteway.accounts.selectors import get_current_privacy_notice
from siteway.accounts.services.sign_in import issue_tokens
from siteway.accounts.tests.factories import InvitedUserFactory, UserFactory
from siteway.commute_requests.tests.clock import get_time
from siteway.core.roles import Role
from siteway.fleet.tests.factories import VehicleFactory
from siteway.imports.tests.helpers import CSV_BY_KIND, preview_file
from siteway.inspections.models import CampaignStatus, ChecklistTemplate
from siteway.inspections.tests.factories import HORN, CampaignFactory
from siteway.inspections.tests.helpers import InspectionForm
from siteway.journeys.models import SegmentEvent
from siteway.journeys.tests.factories import create_draft, create_sent_journey
from siteway.journeys.tests.helpers import record_event
from siteway.locations.tests.factories import HubFactory, LocationFactory
from siteway.photos.tests.factories import PhotoFactory
from siteway.trip_suggestions.models import TripSuggestion
from siteway.trip_suggestions.tasks import solve_suggestion_run
from siteway.trips.tests.scenario import TripScenario, build_sample
from tests.helpers import UserClient

PASSWORD_CODE = "12345678"


def create_user_by_role(**fields):
    return {role: UserFactory(roles=[role], is_commute_entitled=True, **fields) for role in Role}


class Company:
    """One hub with a user for each role, and records of every kind that belong to those users."""

    def __init__(self):
        self.hub = HubFactory(name="North")
        self.origin, self.destination = LocationFactory.create_batch(2, hub=self.hub)
        self.vehicle, self.spare_vehicle = VehicleFactory.create_batch(2, hub=self.hub)
        self.user_by_role = create_user_by_role(hub=self.hub)
        self.driver = self.user_by_role[Role.DRIVER]
        self.import_job = preview_file(self.get_client(Role.ADMINISTRATOR), "locations", CSV_BY_KIND["locations"])
        self.create_credentials()
        self.create_trips()
        self.create_suggestion()
        self.create_journeys()
        self.create_inspections()

    def get_client(self, role):
        return UserClient(self.user_by_role[role])

    def create_credentials(self):
        self.privacy_version = get_current_privacy_notice().version
        self.refresh_token = issue_tokens(self.driver).refresh
        self.invited_user = InvitedUserFactory()
        PasswordCode.objects.create(
            email=self.invited_user.email,
            code_hash=hash_code(self.invited_user, PASSWORD_CODE),
            expires_at=get_time(30),
        )

    def create_trips(self):
        self.closed_trip = self.create_trip(start_minutes=-60)
        self.closed_trip.post_as_driver("start")
        self.closed_trip.deliver_passenger()
        self.closed_trip.post_as_driver("close")
        self.running_trip = self.create_trip(start_minutes=0)
        self.running_trip.post_as_driver("start")
        self.running_trip.post_positions(build_sample())
        self.running_trip.post_arrival(1)
        self.assigned_trip = self.create_trip(start_minutes=120)
        self.unsaved_trip = TripScenario(self.get_client(Role.PLANNER), start_minutes=300)

    def create_trip(self, *, start_minutes):
        trip = TripScenario(
            self.get_client(Role.PLANNER), start_minutes=start_minutes, vehicle=self.vehicle, driver=self.driver
        )
        trip.update_request(0, requestor=self.user_by_role[Role.REQUESTOR])
        trip.create_trip()
        return trip

    def create_suggestion(self):
        solve_suggestion_run(self.get_client(Role.PLANNER).post("/api/v1/suggestion-runs", {}).json()["id"])
        self.suggestion = TripSuggestion.objects.get()

    def create_journeys(self):
        self.user_by_role[Role.CLERK].locations.add(self.origin)
        fields = {
            "hub": self.hub,
            "planner": self.user_by_role[Role.PLANNER],
            "driver": self.driver,
            "segments": [{"origin": self.origin, "destination": self.destination}],
        }
        self.draft_journey = create_draft(planned_start_at=get_time(800), **fields)
        self.journey = create_sent_journey(planned_start_at=get_time(600), **fields)
        self.segment = self.journey.segments.get()
        self.driver_event = self.create_event_with_photo(Role.DRIVER)
        self.clerk_event = self.create_event_with_photo(Role.CLERK)

    def create_event_with_photo(self, role):
        events = SegmentEvent.objects.filter(id=record_event(self.get_client(role), self.segment, "load_start"))
        events.update(photo=PhotoFactory(uploader=self.user_by_role[role]))
        return events.get()

    def create_inspections(self):
        # A transactional test empties the tables, including the template that a migration added.
        ChecklistTemplate.objects.get_or_create(is_routine=True, defaults={"name": "Routine", "items": [HORN]})
        fields = {"inspectors": [self.user_by_role[Role.INSPECTOR]], "vehicles": [self.vehicle]}
        self.draft_campaign = CampaignFactory(status=CampaignStatus.DRAFT, **fields)
        self.campaign = CampaignFactory(**fields)
        form = InspectionForm(self.get_client(Role.INSPECTOR), self.vehicle, self.campaign.template, self.campaign)
        self.inspection = form.submit_results({"horn": "fail"})
        [self.defect] = self.inspection["open_defects"]
        self.unsent_inspection = form.build_payload({"brakes": "fail"})
