from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.inspections.constants import INSPECTION_READER_ROLES
from siteway.inspections.models import ChecklistTemplate
from siteway.inspections.selectors.templates import get_routine_template, list_templates
from siteway.inspections.serializers.templates import (
    ChecklistTemplateCreateSerializer,
    ChecklistTemplateQuerySerializer,
    ChecklistTemplateSerializer,
    ChecklistTemplateSummarySerializer,
    ChecklistTemplateUpdateSerializer,
)
from siteway.inspections.services.templates import create_template, update_template


class TemplateListView(ApiView):
    @endpoint(
        "list_checklist_templates",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.CHECKLISTS],
        query=ChecklistTemplateQuerySerializer,
        response=ChecklistTemplateSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        templates = list_templates(**self.parse_query(ChecklistTemplateQuerySerializer))
        return self.build_page_response(templates, ChecklistTemplateSummarySerializer)

    @endpoint(
        "create_checklist_template",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.CHECKLISTS],
        body=ChecklistTemplateCreateSerializer,
        response=ChecklistTemplateSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(ChecklistTemplateCreateSerializer)
        status_code = self.create_once(ChecklistTemplate, create_template, values)
        template = list_templates().get(id=values["record_id"])
        return Response(ChecklistTemplateSerializer(template).data, status=status_code)


class TemplateDetailView(ApiView):
    @endpoint(
        "get_checklist_template",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.CHECKLISTS],
        response=ChecklistTemplateSerializer,
    )
    def get(self, request: Request, template_id: UUID) -> Response:
        return Response(ChecklistTemplateSerializer(get_object_or_404(list_templates(), id=template_id)).data)

    @endpoint(
        "update_checklist_template",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.CHECKLISTS, Topic.CAMPAIGNS, Topic.INSPECTIONS],
        body=ChecklistTemplateUpdateSerializer,
        response=ChecklistTemplateSerializer,
    )
    def put(self, request: Request, template_id: UUID) -> Response:
        """A deactivated template cannot be chosen for a campaign. Published campaigns keep using it."""
        update_template(template_id=template_id, **self.parse_body(ChecklistTemplateUpdateSerializer))
        return self.get(request, template_id)


class RoutineTemplateView(ApiView):
    @endpoint(
        "get_routine_template",
        roles=INSPECTION_READER_ROLES,
        topics=[Topic.CHECKLISTS],
        response=ChecklistTemplateSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(ChecklistTemplateSerializer(get_routine_template()).data)
