"""Reads environment variables. An empty variable counts as unset.

django-environ's getters accept an empty value, and treat a value that starts with "$" as another variable's name,
which puts such a secret in the error message.
"""

import os
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured


def get_variable(name: str, *, default: str | None = None, min_length: int = 1) -> str:
    """A variable without a `default` is required."""
    value = os.environ.get(name, "").strip() or default
    if value is None:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    if len(value) < min_length:
        raise ImproperlyConfigured(f"{name} has {len(value)} characters; expected at least {min_length}.")
    return value


def get_positive_integer(name: str, *, default: int) -> int:
    value = get_variable(name, default=str(default))
    if not value.isdecimal() or int(value) == 0:
        raise ImproperlyConfigured(f"{name} is {value!r}; expected a positive integer.")
    return int(value)


def get_url(name: str) -> str:
    url = get_variable(name)
    try:
        _ = urlsplit(url).port
    except ValueError:
        # The original error quotes the part of a password that precedes an unencoded "/", "?" or "#".
        raise ImproperlyConfigured(f"{name} is not a valid URL; percent-encode its user name and password.") from None
    return url
