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
from siteway.fleet.administration.selectors import summarize_planned_work, summarize_setup
from siteway.fleet.administration.serializers import (
    PlannedWorkSerializer,
    SetupSummaryQuerySerializer,
    SetupSummarySerializer,
)
from siteway.fleet.administration.users import update_user
from siteway.fleet.models import Vehicle
from siteway.fleet.planned_work import ASSIGNMENT_TOPICS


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
        response=PlannedWorkSerializer,
    )
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        """Deactivation affects all of this work, fewer seats the trips, and a lower payload the journeys."""
        vehicle = get_object_or_404(Vehicle, id=vehicle_id)
        return Response(PlannedWorkSerializer(summarize_planned_work(vehicle.reservations.all())).data)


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
