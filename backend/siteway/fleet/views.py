from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.selectors import get_planner_hub_id
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.fleet.administration.vehicles import create_vehicle, update_vehicle
from siteway.fleet.availability import list_driver_options, list_vehicle_options
from siteway.fleet.models import Vehicle
from siteway.fleet.planned_work import ASSIGNMENT_TOPICS
from siteway.fleet.selectors import list_vehicles
from siteway.fleet.serializers import (
    AvailabilityQuerySerializer,
    DriverOptionSerializer,
    VehicleAvailabilityQuerySerializer,
    VehicleCreateSerializer,
    VehicleOptionSerializer,
    VehicleQuerySerializer,
    VehicleSerializer,
    VehicleUpdateSerializer,
)

VEHICLE_READER_ROLES = [Role.PLANNER, Role.INSPECTOR, Role.CAMPAIGN_OWNER, Role.ADMINISTRATOR]


class VehicleListView(ApiView):
    @endpoint(
        "list_vehicles",
        roles=VEHICLE_READER_ROLES,
        topics=[Topic.VEHICLES],
        query=VehicleQuerySerializer,
        response=VehicleSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        return self.build_page_response(list_vehicles(**self.parse_query(VehicleQuerySerializer)), VehicleSerializer)

    @endpoint(
        "create_vehicle",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.VEHICLES, Topic.AVAILABILITY, Topic.INSPECTIONS],
        body=VehicleCreateSerializer,
        response=VehicleSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(VehicleCreateSerializer)
        status_code = self.create_once(Vehicle, create_vehicle, values)
        return Response(VehicleSerializer(list_vehicles().get(id=values["record_id"])).data, status=status_code)


class VehicleDetailView(ApiView):
    @endpoint("get_vehicle", roles=VEHICLE_READER_ROLES, topics=[Topic.VEHICLES], response=VehicleSerializer)
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        return Response(VehicleSerializer(get_object_or_404(list_vehicles(), id=vehicle_id)).data)

    @endpoint(
        "update_vehicle",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.VEHICLES, Topic.INSPECTIONS, Topic.CAMPAIGNS, *ASSIGNMENT_TOPICS],
        body=VehicleUpdateSerializer,
        response=VehicleSerializer,
    )
    def patch(self, request: Request, vehicle_id: UUID) -> Response:
        update_vehicle(vehicle_id=vehicle_id, changes=self.parse_body(VehicleUpdateSerializer))
        return self.get(request, vehicle_id)


class VehicleAvailabilityView(ApiView):
    @endpoint(
        "list_vehicle_options",
        roles=[Role.PLANNER],
        topics=[Topic.AVAILABILITY],
        query=VehicleAvailabilityQuerySerializer,
        response=VehicleOptionSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        filters = self.parse_query(VehicleAvailabilityQuerySerializer)
        vehicles = list_vehicle_options(hub_id=get_planner_hub_id(self.user), **filters)
        return self.build_page_response(vehicles, VehicleOptionSerializer)


class DriverAvailabilityView(ApiView):
    @endpoint(
        "list_driver_options",
        roles=[Role.PLANNER],
        topics=[Topic.AVAILABILITY],
        query=AvailabilityQuerySerializer,
        response=DriverOptionSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        filters = self.parse_query(AvailabilityQuerySerializer)
        drivers = list_driver_options(hub_id=get_planner_hub_id(self.user), **filters)
        return self.build_page_response(drivers, DriverOptionSerializer)
