from functools import partial
from uuid import UUID

from django.http import HttpResponse
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.inspections.constants import INSPECTION_READER_ROLES
from siteway.inspections.models import Inspection
from siteway.inspections.selectors.inspections import get_inspection, get_inspection_photo, list_inspections
from siteway.inspections.serializers.inspections import (
    InspectionCreateSerializer,
    InspectionQuerySerializer,
    InspectionSerializer,
    InspectionSummarySerializer,
)
from siteway.inspections.services.inspections import submit_inspection
from siteway.photos.serializers import PhotoQuerySerializer
from siteway.photos.views import PHOTO_RESPONSE, PhotoDownloadView


class InspectionListView(ApiView):
    @endpoint(
        "list_inspections",
        roles=INSPECTION_READER_ROLES,
        topics=[Topic.INSPECTIONS],
        query=InspectionQuerySerializer,
        response=InspectionSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        inspections = list_inspections(**self.parse_query(InspectionQuerySerializer))
        return self.build_page_response(inspections, InspectionSummarySerializer)

    @endpoint(
        "submit_inspection",
        roles=[Role.INSPECTOR],
        topics=[
            Topic.INSPECTIONS,
            Topic.CAMPAIGNS,
            Topic.VEHICLES,
            Topic.AVAILABILITY,
            Topic.TRIPS,
            Topic.JOURNEYS,
            Topic.ANALYTICS,
        ],
        body=InspectionCreateSerializer,
        response=InspectionSerializer,
    )
    def post(self, request: Request) -> Response:
        """After a 422 on `campaign_id`, the same `id` and results can be sent again without the campaign."""
        values = self.parse_body(InspectionCreateSerializer)
        status_code = self.create_once(Inspection, partial(submit_inspection, inspector=self.user), values)
        return Response(InspectionSerializer(get_inspection(values["record_id"])).data, status=status_code)


class InspectionDetailView(ApiView):
    @endpoint(
        "get_inspection", roles=INSPECTION_READER_ROLES, topics=[Topic.INSPECTIONS], response=InspectionSerializer
    )
    def get(self, request: Request, inspection_id: UUID) -> Response:
        return Response(InspectionSerializer(get_inspection(inspection_id)).data)


class InspectionPhotoView(PhotoDownloadView):
    @endpoint(
        "get_inspection_photo",
        roles=INSPECTION_READER_ROLES,
        topics=[Topic.PHOTOS],
        query=PhotoQuerySerializer,
        response=PHOTO_RESPONSE,
    )
    def get(self, request: Request, inspection_id: UUID, photo_id: UUID) -> HttpResponse:
        return self.build_photo_response(get_inspection_photo(inspection_id=inspection_id, photo_id=photo_id))
