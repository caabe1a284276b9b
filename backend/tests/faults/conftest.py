import sys
import threading
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.faults.company import Company
from tests.faults.deployment import Deployment
from tests.faults.mail_server import MailServer


@pytest.fixture(scope="package")
def mail_server():
    with MailServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="package")
def deployment(mail_server):
    # The postgres user cannot enter pytest's own temporary directory.
    with TemporaryDirectory(prefix="siteway-faults-") as directory:
        deployment = Deployment(Path(directory), mail_server)
        try:
            deployment.postgres.start()
            deployment.postgres.wait_until_ready()
            deployment.run_command("migrate")
            deployment.start_services()
            yield deployment
        finally:
            deployment.stop_services()


@pytest.fixture(autouse=True)
def print_service_logs(deployment):
    """pytest shows this output when the test fails."""
    offset_by_service = {service: len(service.read_log()) for service in deployment.services}
    yield
    for service, offset in offset_by_service.items():
        lines = service.read_log()[offset:].splitlines(keepends=True)
        sys.stdout.writelines(f"{service.log_path.stem}: {line}" for line in lines if " DEBUG " not in line)


@pytest.fixture(scope="package")
def company(deployment):
    return Company(deployment)


@pytest.fixture
def requestor(company):
    client = company.create_user("requestor")
    with client.socket_stack:
        yield client
