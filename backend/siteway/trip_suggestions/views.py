from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.selectors import get_planner_hub_id
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.trip_suggestions.models import SuggestionRun
from siteway.trip_suggestions.selectors.runs import list_runs_with_results
from siteway.trip_suggestions.serializers import (
    SuggestionRunCreateSerializer,
    SuggestionRunSerializer,
    SuggestionSelectionSerializer,
)
from siteway.trip_suggestions.services.acceptance import accept_suggestions
from siteway.trip_suggestions.services.starting import start_run
from siteway.trips.services.events import RESERVATION_TOPICS


def build_run_response(*, run_id: UUID, hub_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    run = get_object_or_404(list_runs_with_results(hub_id), id=run_id)
    return Response(SuggestionRunSerializer(run).data, status=status_code)


class SuggestionRunListView(ApiView):
    @endpoint(
        "start_suggestion_run",
        roles=[Role.PLANNER],
        topics=[Topic.SUGGESTIONS],
        body=SuggestionRunCreateSerializer,
        response=SuggestionRunSerializer,
    )
    def post(self, request: Request) -> Response:
        hub_id = get_planner_hub_id(self.user)
        values = self.parse_body(SuggestionRunCreateSerializer)
        status_code = self.create_once(SuggestionRun, start_run, {**values, "hub_id": hub_id})
        return build_run_response(run_id=values["record_id"], hub_id=hub_id, status_code=status_code)


class SuggestionRunDetailView(ApiView):
    @endpoint(
        "get_suggestion_run",
        roles=[Role.PLANNER],
        topics=[Topic.SUGGESTIONS, Topic.TRIPS],
        response=SuggestionRunSerializer,
    )
    def get(self, request: Request, run_id: UUID) -> Response:
        return build_run_response(run_id=run_id, hub_id=get_planner_hub_id(self.user))


class SuggestionRunTripsView(ApiView):
    @endpoint(
        "create_suggested_trips",
        roles=[Role.PLANNER],
        topics=[Topic.SUGGESTIONS, *RESERVATION_TOPICS],
        body=SuggestionSelectionSerializer,
        response=SuggestionRunSerializer,
    )
    def post(self, request: Request, run_id: UUID) -> Response:
        """Each chosen suggestion in the reply has a `trip_reference` or a `refusal_message`."""
        hub_id = get_planner_hub_id(self.user)
        accept_suggestions(run_id=run_id, hub_id=hub_id, **self.parse_body(SuggestionSelectionSerializer))
        return build_run_response(run_id=run_id, hub_id=hub_id)
