from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.inspections.constants import INSPECTION_READER_ROLES
from siteway.inspections.selectors.defects import count_defects, get_defect, list_defects
from siteway.inspections.serializers.defects import (
    DefectCountsSerializer,
    DefectDetailSerializer,
    DefectQuerySerializer,
    DefectSerializer,
)


class DefectListView(ApiView):
    @endpoint(
        "list_defects",
        roles=INSPECTION_READER_ROLES,
        topics=[Topic.INSPECTIONS],
        query=DefectQuerySerializer,
        response=DefectSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        return self.build_page_response(list_defects(**self.parse_query(DefectQuerySerializer)), DefectSerializer)


class DefectCountsView(ApiView):
    @endpoint(
        "get_defect_counts", roles=INSPECTION_READER_ROLES, topics=[Topic.INSPECTIONS], response=DefectCountsSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(DefectCountsSerializer(count_defects()).data)


class DefectDetailView(ApiView):
    @endpoint("get_defect", roles=INSPECTION_READER_ROLES, topics=[Topic.INSPECTIONS], response=DefectDetailSerializer)
    def get(self, request: Request, defect_id: UUID) -> Response:
        return Response(DefectDetailSerializer(get_defect(defect_id)).data)
