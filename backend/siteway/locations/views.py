from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import ALL_ROLES, Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.locations import selectors, services
from siteway.locations.models import Hub, Location
from siteway.locations.serializers import (
    HubCreateSerializer,
    HubQuerySerializer,
    HubSerializer,
    HubUpdateSerializer,
    LocationCreateSerializer,
    LocationQuerySerializer,
    LocationSerializer,
)


class HubListView(ApiView):
    @endpoint(
        "list_hubs", roles=ALL_ROLES, topics=[Topic.HUBS], query=HubQuerySerializer, response=HubSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        hubs = selectors.list_hubs(**self.parse_query(HubQuerySerializer))
        return self.build_page_response(hubs, HubSerializer)

    @endpoint(
        "create_hub", roles=[Role.ADMINISTRATOR], topics=[Topic.HUBS], body=HubCreateSerializer, response=HubSerializer
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(HubCreateSerializer)
        status_code = self.create_once(Hub, services.create_hub, values)
        hub = selectors.list_hubs().get(id=values["record_id"])
        return Response(HubSerializer(hub).data, status=status_code)


class HubDetailView(ApiView):
    @endpoint("get_hub", roles=[Role.ADMINISTRATOR], topics=[Topic.HUBS], response=HubSerializer)
    def get(self, request: Request, hub_id: UUID) -> Response:
        return Response(HubSerializer(get_object_or_404(selectors.list_hubs(), id=hub_id)).data)

    @endpoint(
        "update_hub",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.HUBS, Topic.LOCATIONS, Topic.VEHICLES, Topic.USERS],
        body=HubUpdateSerializer,
        response=HubSerializer,
    )
    def patch(self, request: Request, hub_id: UUID) -> Response:
        services.update_hub(hub_id=hub_id, changes=self.parse_body(HubUpdateSerializer))
        return self.get(request, hub_id)


class LocationListView(ApiView):
    @endpoint(
        "list_locations",
        roles=ALL_ROLES,
        topics=[Topic.LOCATIONS],
        query=LocationQuerySerializer,
        response=LocationSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        locations = selectors.list_locations(**self.parse_query(LocationQuerySerializer))
        return self.build_page_response(locations, LocationSerializer)

    @endpoint(
        "create_location",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.LOCATIONS, Topic.HUBS],
        body=LocationCreateSerializer,
        response=LocationSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(LocationCreateSerializer)
        status_code = self.create_once(Location, services.create_location, values)
        location = selectors.list_locations().get(id=values["record_id"])
        return Response(LocationSerializer(location).data, status=status_code)
