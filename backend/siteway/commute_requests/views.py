from rest_framework.request import Request
from rest_framework.response import Response

from siteway.accounts.selectors import get_planner_hub_id
from siteway.commute_requests.selectors import summarize_queue
from siteway.commute_requests.serializers import QueueQuerySerializer, QueueSummarySerializer
from siteway.core.endpoint import endpoint
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView


class QueueSummaryView(ApiView):
    @endpoint(
        "get_queue_summary",
        roles=[Role.PLANNER],
        topics=[Topic.REQUESTS],
        query=QueueQuerySerializer,
        response=QueueSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        summary = summarize_queue(hub_id=get_planner_hub_id(self.user), **self.parse_query(QueueQuerySerializer))
        return Response(QueueSummarySerializer(summary).data)
