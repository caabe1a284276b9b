from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.models import User
from siteway.accounts.selectors import list_users
from siteway.accounts.serializers.users import UserSerializer, UserUpdateSerializer
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.fleet.administration.locations import update_location
from siteway.fleet.administration.selectors import summarize_planned_work, summarize_setup
from siteway.fleet.administration.serializers import (
    PlannedWorkSerializer,
    SetupSummaryQuerySerializer,
    SetupSummarySerializer,
    VehiclePlannedWorkQuerySerializer,
)
from siteway.fleet.administration.users import update_user
from siteway.fleet.assignment import select_capacity_exceeded
from siteway.fleet.models import Reservation, Vehicle
from siteway.fleet.planned_work import ASSIGNMENT_TOPICS
from siteway.locations.models import Location
from siteway.locations.selectors import list_locations
from siteway.locations.serializers import LocationSerializer, LocationUpdateSerializer


class UserDetailView(ApiView):
    @endpoint("get_user", roles=[Role.ADMINISTRATOR], topics=[Topic.USERS], response=UserSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        return Response(UserSerializer(get_object_or_404(list_users(), id=user_id)).data)

    @endpoint(
        "update_user",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.USERS, Topic.PROFILE, *ASSIGNMENT_TOPICS],
        body=UserUpdateSerializer,
        response=UserSerializer,
    )
    def patch(self, request: Request, user_id: UUID) -> Response:
        update_user(user_id=user_id, changes=self.parse_body(UserUpdateSerializer))
        return self.get(request, user_id)


class DriverPlannedWorkView(ApiView):
    @endpoint(
        "get_driver_planned_work",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.AVAILABILITY],
        response=PlannedWorkSerializer,
    )
    def get(self, request: Request, user_id: UUID) -> Response:
        """Deactivating the user, or removing the driver role, flags this work and tells its planners."""
        driver = get_object_or_404(User, id=user_id)
        return Response(PlannedWorkSerializer(summarize_planned_work(driver.reservations.all())).data)


class VehiclePlannedWorkView(ApiView):
    @endpoint(
        "get_vehicle_planned_work",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.AVAILABILITY],
        query=VehiclePlannedWorkQuerySerializer,
        response=PlannedWorkSerializer,
    )
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        """All of the vehicle's work, or only the work that would exceed the given `seat_count` or `payload_kg`."""
        vehicle = get_object_or_404(Vehicle, id=vehicle_id)
        limits = self.parse_query(VehiclePlannedWorkQuerySerializer)
        reservations = vehicle.reservations.filter(select_capacity_exceeded(**limits))
        return Response(PlannedWorkSerializer(summarize_planned_work(reservations)).data)


class LocationDetailView(ApiView):
    @endpoint("get_location", roles=[Role.ADMINISTRATOR], topics=[Topic.LOCATIONS], response=LocationSerializer)
    def get(self, request: Request, location_id: UUID) -> Response:
        return Response(LocationSerializer(get_object_or_404(list_locations(), id=location_id)).data)

    @endpoint(
        "update_location",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.LOCATIONS, Topic.HUBS, Topic.USERS, Topic.TRIPS, Topic.JOURNEYS],
        body=LocationUpdateSerializer,
        response=LocationSerializer,
    )
    def patch(self, request: Request, location_id: UUID) -> Response:
        update_location(location_id=location_id, changes=self.parse_body(LocationUpdateSerializer))
        return self.get(request, location_id)


class LocationPlannedWorkView(ApiView):
    @endpoint(
        "get_location_planned_work",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.AVAILABILITY],
        response=PlannedWorkSerializer,
    )
    def get(self, request: Request, location_id: UUID) -> Response:
        """Moving or deactivating the location tells the planners of this work."""
        location = get_object_or_404(Location, id=location_id)
        reservations = Reservation.objects.filter(location_ids__contains=[location.id])
        return Response(PlannedWorkSerializer(summarize_planned_work(reservations)).data)


class SetupSummaryView(ApiView):
    @endpoint(
        "get_setup_summary",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.HUBS, Topic.LOCATIONS, Topic.VEHICLES, Topic.USERS],
        query=SetupSummaryQuerySerializer,
        response=SetupSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(SetupSummarySerializer(summarize_setup(**self.parse_query(SetupSummaryQuerySerializer))).data)
