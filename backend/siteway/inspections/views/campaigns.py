from functools import partial
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.serializers import SearchQuerySerializer
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.inspections.constants import INSPECTION_READER_ROLES
from siteway.inspections.models import Campaign
from siteway.inspections.selectors import campaigns as selectors
from siteway.inspections.serializers.campaigns import (
    CampaignCountsSerializer,
    CampaignCreateSerializer,
    CampaignFieldsSerializer,
    CampaignQuerySerializer,
    CampaignSerializer,
    CampaignSummarySerializer,
    CampaignTargetQuerySerializer,
    CampaignTargetSerializer,
    InspectorSerializer,
)
from siteway.inspections.services import campaigns as services


class CampaignListView(ApiView):
    @endpoint(
        "list_campaigns",
        roles=INSPECTION_READER_ROLES,
        topics=[Topic.CAMPAIGNS],
        query=CampaignQuerySerializer,
        response=CampaignSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        campaigns = selectors.list_campaigns(user=self.user, **self.parse_query(CampaignQuerySerializer))
        return self.build_page_response(campaigns, CampaignSummarySerializer)

    @endpoint(
        "create_campaign",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.CAMPAIGNS],
        body=CampaignCreateSerializer,
        response=CampaignSerializer,
    )
    def post(self, request: Request) -> Response:
        """Creates a draft, which may still lack inspectors and vehicles."""
        values = self.parse_body(CampaignCreateSerializer)
        status_code = self.create_once(Campaign, partial(services.create_campaign, owner=self.user), values)
        campaign = selectors.get_campaign(values["record_id"], user=self.user)
        return Response(CampaignSerializer(campaign).data, status=status_code)


class CampaignCountsView(ApiView):
    @endpoint(
        "get_campaign_counts", roles=[Role.CAMPAIGN_OWNER], topics=[Topic.CAMPAIGNS], response=CampaignCountsSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(CampaignCountsSerializer(selectors.count_campaigns(self.user)).data)


class CampaignDetailView(ApiView):
    @endpoint("get_campaign", roles=INSPECTION_READER_ROLES, topics=[Topic.CAMPAIGNS], response=CampaignSerializer)
    def get(self, request: Request, campaign_id: UUID) -> Response:
        return Response(CampaignSerializer(selectors.get_campaign(campaign_id, user=self.user)).data)

    @endpoint(
        "update_campaign",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.CAMPAIGNS, Topic.INSPECTIONS, Topic.ANALYTICS],
        body=CampaignFieldsSerializer,
        response=CampaignSerializer,
    )
    def patch(self, request: Request, campaign_id: UUID) -> Response:
        """Any field of a draft can change; of an active campaign, only `title`, `focus` and `inspector_ids`."""
        services.update_campaign(campaign_id=campaign_id, changes=self.parse_body(CampaignFieldsSerializer))
        return self.get(request, campaign_id)


class CampaignPublishView(ApiView):
    @endpoint(
        "publish_campaign",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.CAMPAIGNS, Topic.ANALYTICS],
        response=CampaignSerializer,
    )
    def post(self, request: Request, campaign_id: UUID) -> Response:
        services.publish_campaign(campaign_id=campaign_id)
        return Response(CampaignSerializer(selectors.get_campaign(campaign_id, user=self.user)).data)


class CampaignDiscardView(ApiView):
    @endpoint("discard_campaign", roles=[Role.CAMPAIGN_OWNER], topics=[Topic.CAMPAIGNS])
    def post(self, request: Request, campaign_id: UUID) -> Response:
        services.discard_campaign(campaign_id=campaign_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CampaignTargetListView(ApiView):
    @endpoint(
        "list_campaign_targets",
        roles=INSPECTION_READER_ROLES,
        topics=[Topic.CAMPAIGNS, Topic.VEHICLES],
        query=CampaignTargetQuerySerializer,
        response=CampaignTargetSerializer(many=True),
    )
    def get(self, request: Request, campaign_id: UUID) -> Response:
        campaign = get_object_or_404(selectors.list_visible_campaigns(self.user), id=campaign_id)
        targets = selectors.list_campaign_targets(campaign=campaign, **self.parse_query(CampaignTargetQuerySerializer))
        return self.build_page_response(targets, CampaignTargetSerializer)


class InspectorListView(ApiView):
    @endpoint(
        "list_inspectors",
        roles=[Role.CAMPAIGN_OWNER],
        topics=[Topic.USERS],
        query=SearchQuerySerializer,
        response=InspectorSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        inspectors = selectors.list_inspectors(**self.parse_query(SearchQuerySerializer))
        return self.build_page_response(inspectors, InspectorSerializer)
