import json
from contextlib import ExitStack, closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

from websockets.sync.client import connect

from tests.waiting import TIMEOUT_S

PASSWORD = "copper-kettle-42"


class ApiClient:
    """A signed-in user of a Deployment."""

    def __init__(self, deployment, email):
        self.deployment = deployment
        self.email = email
        self.socket_stack = ExitStack()
        self.headers = {"Content-Type": "application/json", "X-Forwarded-Proto": "https"}
        self.tokens = self.post("/auth/login", {"email": email, "password": PASSWORD})
        self.headers["Authorization"] = f"Bearer {self.tokens['access']}"
        self.post("/privacy/ack", {"version": self.get("/privacy/notice")["version"]})

    def send_request(self, method, path, body=None):
        """Return the status and the decoded body."""
        with closing(HTTPConnection("127.0.0.1", self.deployment.http_port, timeout=TIMEOUT_S)) as connection:
            connection.request(method, f"/api/v1{path}", None if body is None else json.dumps(body), self.headers)
            response = connection.getresponse()
            return response.status, json.loads(response.read() or "null")

    def fetch_body(self, method, path, body=None):
        status, response_body = self.send_request(method, path, body)
        assert status < 300, f"{method} {path} answered {status}: {response_body}"
        return response_body

    def get(self, path):
        return self.fetch_body("GET", path)

    def post(self, path, body):
        return self.fetch_body("POST", path, body)

    def list_rows(self, path):
        page = self.get(path)
        rows = page["results"]
        while page["next"]:
            page = self.get(f"{path}?{urlsplit(page['next']).query}")
            rows += page["results"]
        return rows

    def connect_socket(self):
        """Return an authenticated socket."""
        url = f"ws://127.0.0.1:{self.deployment.socket_port}/api/v1/events"
        socket = self.socket_stack.enter_context(connect(url, proxy=None, open_timeout=TIMEOUT_S, max_queue=None))
        socket.send(json.dumps({"token": self.tokens["access"]}))
        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "ready"}
        return socket
