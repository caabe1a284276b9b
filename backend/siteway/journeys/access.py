"""Who sees a journey and who records on it. A user with several roles has the union of their access."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from siteway.accounts.models import User
from siteway.core.roles import Role
from siteway.journeys.models import SENT, Journey, Segment
from siteway.notifications.audiences import select_role

NO_JOURNEYS = Q(pk__in=[])


@dataclass(frozen=True)
class JourneyAccess:
    """The select_ methods return filters on Journey."""

    user: User
    clerk_location_ids: frozenset[UUID]

    def select_assigned(self) -> Q:
        """Select the sent journeys that the user drives, or that touch one of the user's sites as a clerk."""
        condition = Q(driver=self.user) if self.user.has_role(Role.DRIVER) else NO_JOURNEYS
        if self.clerk_location_ids:
            touches_site = Q(origin__in=self.clerk_location_ids) | Q(destination__in=self.clerk_location_ids)
            condition |= Q(Exists(Segment.objects.filter(touches_site, journey=OuterRef("id"))))
        return SENT & condition

    def select_visible(self) -> Q:
        if self.user.has_role(Role.PLANNER) and self.user.hub_id:
            return self.select_assigned() | Q(hub_id=self.user.hub_id, is_discarded=False)
        return self.select_assigned()

    def select_recordable(self) -> Q:
        """Select the journeys that accept the user's events. A former driver no longer sees the journey."""
        if self.user.has_role(Role.DRIVER):
            return self.select_assigned() | Q(id__in=self.user.former_journeys.values("id"))
        return self.select_assigned()

    def find_recording_role(self, segment: Segment, event_type: str) -> Role | None:
        """Return the role in which the user is now responsible for `event_type` on `segment`, if any."""
        if self.user.has_role(Role.DRIVER) and segment.journey.driver_id == self.user.id:
            return Role.DRIVER
        if segment.get_event_location(event_type).id in self.clerk_location_ids:
            return Role.CLERK
        return None

    def is_former_driver(self, segment: Segment) -> bool:
        return self.user.has_role(Role.DRIVER) and self.user.former_journeys.filter(id=segment.journey_id).exists()


def load_access(user: User) -> JourneyAccess:
    if not user.has_role(Role.CLERK):
        return JourneyAccess(user, frozenset())
    return JourneyAccess(user, frozenset(user.locations.values_list("id", flat=True)))


def select_clerks(journey: Journey) -> Q:
    """Select the users who see `journey` as clerks."""
    clerk_sites = User.locations.through.objects.filter(
        Q(location__in=journey.segments.values("origin")) | Q(location__in=journey.segments.values("destination"))
    )
    return select_role(Role.CLERK) & Q(id__in=clerk_sites.values("user"))
