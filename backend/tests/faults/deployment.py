"""The processes of docs/deployment.md, with their own PostgreSQL, Redis and mail server, on free loopback ports."""

import os
import shutil
import signal
import subprocess
import sys
from pathlib import Path

from django.conf import settings

from tests.faults.processes import Service, find_free_ports
from tests.production import build_environment, run_python

HTTP_WORKER_COUNT = 2


def find_postgres_program(name):
    """Debian keeps PostgreSQL's server programs off PATH."""
    return shutil.which(name) or Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


def create_postgres(directory, port):
    data_directory = directory / "postgres"
    data_directory.mkdir()
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    if user:
        directory.chmod(0o711)
        shutil.chown(data_directory, user)
    initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
    subprocess.run(
        [find_postgres_program("initdb"), *initdb_options, data_directory], user=user, cwd=data_directory, check=True
    )
    return Service(
        [find_postgres_program("postgres"), "-D", data_directory, "-h", "127.0.0.1", "-p", str(port), "-k", ""],
        log_path=directory / "postgres.log",
        ready_text="ready to accept connections",
        # An immediate shutdown, so the next start runs crash recovery.
        stop_signal=signal.SIGQUIT,
        user=user,
        cwd=data_directory,
    )


class Deployment:
    def __init__(self, directory, mail_server):
        self.directory = directory
        self.mail_server = mail_server
        postgres_port, redis_port, self.http_port, self.socket_port = find_free_ports(4)
        self.environment = build_environment(
            DATABASE_URL=f"postgres://postgres@127.0.0.1:{postgres_port}/postgres",
            REDIS_URL=f"redis://127.0.0.1:{redis_port}/0",
            EMAIL_URL=f"smtp://127.0.0.1:{mail_server.port}",
            MEDIA_ROOT=str(directory / "media"),
            LOG_LEVEL="DEBUG",
            CELERY_SKIP_CHECKS="1",
        )
        self.postgres = create_postgres(directory, postgres_port)
        self.redis = Service(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            log_path=directory / "redis.log",
            ready_text="Ready to accept connections",
            cwd=directory,
        )
        self.http = self.build_python_service(
            "http",
            f"gunicorn config.wsgi --bind 127.0.0.1:{self.http_port} --workers {HTTP_WORKER_COUNT} --threads 4"
            " --preload --no-control-socket",
            ready_text="Booting worker",
        )
        self.sockets = self.build_python_service(
            "sockets",
            f"uvicorn config.asgi:application --port {self.socket_port} --lifespan off --ws-max-size 4096",
            ready_text="Uvicorn running",
        )
        self.worker = self.build_python_service(
            "worker",
            "celery --app config worker --concurrency 2 --without-mingle --without-gossip",
            ready_text=" ready.",
        )
        self.beat = self.build_python_service(
            "beat", "celery --app tests.faults.beat_app beat --scheduler celery.beat:Scheduler", ready_text="Starting"
        )
        self.python_services = [self.http, self.sockets, self.worker, self.beat]
        self.services = [self.postgres, self.redis, *self.python_services]

    def build_python_service(self, name, command, *, ready_text):
        return Service(
            [sys.executable, "-m", *command.split()],
            log_path=self.directory / f"{name}.log",
            ready_text=ready_text,
            cwd=settings.BASE_DIR,
            env=self.environment,
        )

    def run_command(self, *arguments, **variables):
        result = run_python("manage.py", *arguments, "--skip-checks", environment=self.environment | variables)
        assert result.returncode == 0, result.stderr

    def start_services(self):
        """Start every service that is stopped."""
        for service in self.services:
            service.start()
        for service in self.services:
            service.wait_until_ready()

    def stop_services(self):
        for service in reversed(self.services):
            service.stop()
