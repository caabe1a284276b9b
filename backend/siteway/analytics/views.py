from io import BytesIO

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.analytics.export import build_csv, build_file_name
from siteway.analytics.report import build_report
from siteway.analytics.serializers import AnalyticsQuerySerializer, AnalyticsReportSerializer
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView

ANALYTICS_ROLES = [Role.MANAGER, Role.PLANNER, Role.CAMPAIGN_OWNER]


class AnalyticsView(ApiView):
    @endpoint(
        "get_analytics",
        roles=ANALYTICS_ROLES,
        topics=[Topic.ANALYTICS],
        query=AnalyticsQuerySerializer,
        response=AnalyticsReportSerializer,
    )
    def get(self, request: Request) -> Response:
        report = build_report(**self.parse_query(AnalyticsQuerySerializer))
        return Response(AnalyticsReportSerializer(report).data)


class AnalyticsExportView(ApiView):
    @endpoint(
        "export_analytics",
        roles=ANALYTICS_ROLES,
        topics=[Topic.ANALYTICS],
        query=AnalyticsQuerySerializer,
        response={(status.HTTP_200_OK, "text/csv"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> FileResponse:
        report = build_report(**self.parse_query(AnalyticsQuerySerializer))
        return FileResponse(
            BytesIO(build_csv(report)),
            content_type="text/csv; charset=utf-8",
            as_attachment=True,
            filename=build_file_name(report),
        )
