from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken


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
