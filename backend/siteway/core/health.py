import redis
from django.conf import settings
from django.db import connection
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.serializers import OutputSerializer
from siteway.core.topics import Topic
from siteway.core.views import PublicApiView


class HealthSerializer(OutputSerializer):
    is_redis_reachable = serializers.BooleanField()


def is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, retry=None, **settings.REDIS_TIMEOUTS) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False


class HealthView(PublicApiView):
    @endpoint("get_health", roles=[], topics=[Topic.SYSTEM], response=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 503 without PostgreSQL. Without Redis the API still works, so it answers 200."""
        connection.ensure_connection()
        return Response(HealthSerializer({"is_redis_reachable": is_redis_reachable()}).data)
