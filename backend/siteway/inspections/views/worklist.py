from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.inspections.constants import INSPECTION_READER_ROLES
from siteway.inspections.selectors import worklist as selectors
from siteway.inspections.serializers.worklist import (
    CampaignWorklistSerializer,
    VehicleChecklistQuerySerializer,
    VehicleChecklistSerializer,
    VehicleWorklistSerializer,
    WorklistVehicleSerializer,
)


class VehicleWorklistView(ApiView):
    @endpoint(
        "get_vehicle_worklist",
        roles=[Role.INSPECTOR],
        topics=[Topic.INSPECTIONS, Topic.VEHICLES],
        response=VehicleWorklistSerializer,
    )
    def get(self, request: Request) -> Response:
        """Every active vehicle, by plate. It is not paged, because the phone caches it whole for offline use."""
        return Response(VehicleWorklistSerializer({"vehicles": selectors.list_worklist_vehicles()}).data)


class CampaignWorklistView(ApiView):
    @endpoint(
        "get_campaign_worklist",
        roles=[Role.INSPECTOR],
        topics=[Topic.CAMPAIGNS, Topic.VEHICLES],
        response=CampaignWorklistSerializer,
    )
    def get(self, request: Request) -> Response:
        """The caller's current and upcoming campaigns, by end date. The phone caches it whole for offline use."""
        return Response(CampaignWorklistSerializer({"campaigns": selectors.list_worklist_campaigns(self.user)}).data)


class VehicleInspectionStatusView(ApiView):
    @endpoint(
        "get_vehicle_inspection_status",
        roles=INSPECTION_READER_ROLES,
        topics=[Topic.INSPECTIONS, Topic.VEHICLES],
        response=WorklistVehicleSerializer,
    )
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        return Response(WorklistVehicleSerializer(selectors.get_worklist_vehicle(vehicle_id)).data)


class VehicleChecklistView(ApiView):
    @endpoint(
        "get_vehicle_checklist",
        roles=[Role.INSPECTOR],
        topics=[Topic.CHECKLISTS, Topic.INSPECTIONS],
        query=VehicleChecklistQuerySerializer,
        response=VehicleChecklistSerializer,
    )
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        """The items of the routine or campaign template, followed by the vehicle's other open defects."""
        query = self.parse_query(VehicleChecklistQuerySerializer)
        checklist = selectors.get_vehicle_checklist(vehicle_id=vehicle_id, inspector=self.user, **query)
        return Response(VehicleChecklistSerializer(checklist).data)
