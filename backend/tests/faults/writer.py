import threading
from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPException

from tests.waiting import wait_until


class Writer:
    """Books rides and has the planner cancel them, in a background thread, for as long as its context is open.

    Each cancellation causes one notification and one email, and both contain the request's id.
    """

    def __init__(self, company, requestor):
        self.company = company
        self.requestor = requestor
        self.acknowledged_ids = []
        self.stop_event = threading.Event()
        self.executor = ThreadPoolExecutor(1)

    def __enter__(self):
        self.future = self.executor.submit(self.write_until_stopped)
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.executor.shutdown()
        self.future.result()

    def wait_for_writes(self, write_count=3):
        expected_count = len(self.acknowledged_ids) + write_count
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count or self.future.done(), "acknowledged writes")

    def write_until_stopped(self):
        while not self.stop_event.is_set():
            body = self.company.build_request_body()
            self.post_with_retry(self.requestor, "/requests", body)
            self.post_with_retry(self.company.planner, f"/requests/{body['id']}/cancel", {"reason": body["id"]})
            self.acknowledged_ids.append(body["id"])

    def post_with_retry(self, client, path, body):
        """Repeat the same `body` after a lost connection or a 503, as the app does."""
        wait_until(lambda: self.attempt_post(client, path, body), f"an acknowledgement of POST {path}")

    def attempt_post(self, client, path, body):
        try:
            status, response_body = client.send_request("POST", path, body)
        except (ConnectionError, HTTPException):
            return False
        assert status < 300 or status == 503, f"POST {path} answered {status}: {response_body}"
        return status < 300
