"""Runs server commands in subprocesses with the production settings."""

import os
import secrets
import subprocess
import sys

from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "127.0.0.1",
    "TIME_ZONE": "Africa/Lagos",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
    "EMAIL_URL": "dummymail://",
}


def build_environment(**overrides):
    """An override of None removes the variable."""
    variables = {**os.environ, "DJANGO_SETTINGS_MODULE": None, **REQUIRED_VARIABLES, **overrides}
    return {name: value for name, value in variables.items() if value is not None}


def run_python(*arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        timeout=300,
    )
