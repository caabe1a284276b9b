from collections.abc import Callable
from functools import partial
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.journeys.models import SegmentEvent
from siteway.journeys.selectors import get_visible_event_photo, list_events
from siteway.journeys.serializers.inputs import (
    SegmentCorrectionCreateSerializer,
    SegmentEventCreateSerializer,
    SegmentEventPhotoSerializer,
)
from siteway.journeys.serializers.outputs import SegmentEventSerializer
from siteway.journeys.services.events import attach_photo, record_correction, record_event
from siteway.journeys.services.socket_events import RESERVATION_TOPICS
from siteway.photos.serializers import PhotoQuerySerializer
from siteway.photos.views import PHOTO_RESPONSE, PhotoDownloadView


class EventCreateView(ApiView):
    def create_event_once(self, create: Callable[..., None], values: dict[str, Any]) -> Response:
        status_code = self.create_once(SegmentEvent, create, values)
        event = list_events().get(id=values["record_id"])
        return Response(SegmentEventSerializer(event).data, status=status_code)


class SegmentEventView(EventCreateView):
    @endpoint(
        "record_segment_event",
        roles=[Role.DRIVER, Role.CLERK],
        topics=[Topic.JOURNEYS, *RESERVATION_TOPICS],
        body=SegmentEventCreateSerializer,
        response=SegmentEventSerializer,
    )
    def post(self, request: Request, segment_id: UUID) -> Response:
        create = partial(record_event, segment_id=segment_id, author=self.user)
        return self.create_event_once(create, self.parse_body(SegmentEventCreateSerializer))


class SegmentCorrectionView(EventCreateView):
    @endpoint(
        "correct_segment",
        roles=[Role.PLANNER],
        topics=[Topic.JOURNEYS, *RESERVATION_TOPICS],
        body=SegmentCorrectionCreateSerializer,
        response=SegmentEventSerializer,
    )
    def post(self, request: Request, segment_id: UUID) -> Response:
        """Add an event that outranks the others of its type, or supply one that never arrived."""
        create = partial(record_correction, segment_id=segment_id, planner=self.user)
        return self.create_event_once(create, self.parse_body(SegmentCorrectionCreateSerializer))


class SegmentEventPhotoView(PhotoDownloadView):
    @endpoint(
        "get_segment_event_photo",
        roles=[Role.PLANNER, Role.DRIVER, Role.CLERK],
        topics=[Topic.PHOTOS],
        query=PhotoQuerySerializer,
        response=PHOTO_RESPONSE,
    )
    def get(self, request: Request, event_id: UUID) -> HttpResponse:
        return self.build_photo_response(get_visible_event_photo(event_id=event_id, user=self.user))

    @endpoint(
        "attach_segment_event_photo",
        roles=[Role.DRIVER, Role.CLERK],
        topics=[Topic.JOURNEYS],
        body=SegmentEventPhotoSerializer,
        response=SegmentEventSerializer,
    )
    def put(self, request: Request, event_id: UUID) -> Response:
        """Add the caller's uploaded photo to the caller's event."""
        attach_photo(event_id=event_id, author=self.user, **self.parse_body(SegmentEventPhotoSerializer))
        return Response(SegmentEventSerializer(list_events().get(id=event_id)).data)
