import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

RACING_CLIENT_COUNT = 20


class UserClient(APIClient):
    """Signs each call with a new access token, so that tests can move the clock."""

    def __init__(self, user):
        super().__init__()
        self.user = user

    def request(self, **kwargs):
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(self.user)}")
        return super().request(**kwargs)


def count_queries(client, path):
    with CaptureQueriesContext(connection) as context:
        response = client.get(path)
    assert response.status_code == 200, response.content
    return len(context)


def run_concurrently(*functions):
    """Start `functions` together, each on its own connection, and return their results in order.

    The test needs @pytest.mark.django_db(transaction=True).
    """
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
