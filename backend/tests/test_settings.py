import os
import runpy
import traceback
from unittest.mock import patch

import pytest
from django.core.exceptions import ImproperlyConfigured

from config import settings
from config.celery import SCHEDULE_BY_TASK_NAME, app
from tests.production import REQUIRED_VARIABLES, build_environment, run_python


def load_settings(**overrides):
    with patch.dict(os.environ, build_environment(**overrides), clear=True):
        return runpy.run_path(settings.__file__)


def test_deployment_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", environment=build_environment())

    assert (result.stdout, result.stderr) == ("System check identified no issues (0 silenced).\n", "")


@pytest.mark.parametrize("value", [None, "", " "])
@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_or_empty_required_variable_is_named(name, value):
    with pytest.raises(ImproperlyConfigured, match=f"Set the {name} environment variable"):
        load_settings(**{name: value})


@pytest.mark.parametrize(
    "command",
    [
        "gunicorn config.wsgi --preload --no-control-socket --bind 127.0.0.1:0",
        "uvicorn config.asgi:application --port 0",
        "celery --app config worker",
    ],
)
def test_process_does_not_start_without_secret_key(command):
    result = run_python("-m", *command.split(), environment=build_environment(SECRET_KEY=None))

    assert result.returncode != 0
    assert "Set the SECRET_KEY environment variable" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "short"), ("POSITION_RETENTION_DAYS", "0"), ("DATABASE_POOL_SIZE", "eight")],
)
def test_invalid_variable_is_named(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(**{name: value})


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "EMAIL_URL"])
def test_url_with_unencoded_password_is_named_without_the_password(name):
    url = "scheme://siteway:copper/kettle@127.0.0.1"

    with pytest.raises(ImproperlyConfigured, match=name) as error_info:
        load_settings(**{name: url})

    assert "copper" not in "".join(traceback.format_exception(error_info.value))


def test_secret_key_can_start_with_dollar_sign():
    secret_key = f"${REQUIRED_VARIABLES['SECRET_KEY']}"

    assert load_settings(SECRET_KEY=secret_key)["SECRET_KEY"] == secret_key


def test_every_scheduled_task_is_registered():
    app.autodiscover_tasks(force=True)

    assert SCHEDULE_BY_TASK_NAME.keys() - app.tasks.keys() == set()
