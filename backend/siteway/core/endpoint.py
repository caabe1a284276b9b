from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status

from siteway.core.roles import Role
from siteway.core.serializers import CreateSerializer, ErrorBodySerializer, InputSerializer
from siteway.core.topics import Topic

HandlerT = TypeVar("HandlerT", bound=Callable[..., Any])


def build_responses(body: type[InputSerializer] | None, response: Any) -> dict[Any, Any]:
    if isinstance(response, dict):
        return response
    if response is None:
        return {status.HTTP_204_NO_CONTENT: None}
    if body is not None and issubclass(body, CreateSerializer):
        return {status.HTTP_200_OK: response, status.HTTP_201_CREATED: response}
    return {status.HTTP_200_OK: response}


def endpoint(
    operation_id: str,
    *,
    roles: Sequence[Role],
    topics: Sequence[Topic],
    query: type[InputSerializer] | None = None,
    body: type[InputSerializer] | None = None,
    response: Any = None,
) -> Callable[[HandlerT], HandlerT]:
    """Declare who may call a handler, and describe it in the OpenAPI file.

    `operation_id` names the app's hook: "start_trip" gives useStartTripMutation. A GET provides its `topics` as
    cache tags, and any other method invalidates them. `response` is a serializer, None for 204, or
    drf-spectacular's dictionary of responses.
    """
    describe_handler = extend_schema(
        operation_id=operation_id,
        tags=[topic.value for topic in topics],
        parameters=[query] if query else None,
        request=body,
        responses={**build_responses(body, response), "default": OpenApiResponse(ErrorBodySerializer, "Error")},
    )

    def decorate_handler(handler: HandlerT) -> HandlerT:
        vars(handler)["allowed_roles"] = roles
        return describe_handler(handler)

    return decorate_handler
