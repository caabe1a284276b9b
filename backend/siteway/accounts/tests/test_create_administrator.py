from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command

from siteway.accounts.models import User
from siteway.accounts.tests.factories import PASSWORD


@pytest.fixture(autouse=True)
def set_password_variable(db, monkeypatch):
    monkeypatch.setenv("ADMINISTRATOR_PASSWORD", PASSWORD)


def run_command():
    call_command("create_administrator", email="Root@Example.com", name="Ada Obi", employee_number="001")


def test_command_creates_administrator_with_password():
    run_command()

    user = User.objects.get(email="root@example.com")
    assert user.roles == ["administrator"]
    assert user.check_password(PASSWORD)


def test_command_refuses_existing_user():
    run_command()

    with pytest.raises(CommandError, match="Another user has this"):
        run_command()


def test_command_refuses_weak_password(monkeypatch):
    monkeypatch.setenv("ADMINISTRATOR_PASSWORD", "short")

    with pytest.raises(CommandError, match="password: This password is too short"):
        run_command()


def test_command_refuses_differing_prompted_passwords(monkeypatch):
    monkeypatch.delenv("ADMINISTRATOR_PASSWORD")
    prompt = patch("siteway.accounts.management.commands.create_administrator.getpass", side_effect=[PASSWORD, "typo"])

    with prompt, pytest.raises(CommandError, match="differ"):
        run_command()
