from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from siteway.accounts.constants import MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH
from siteway.core.text import strip_padding


class LowerCaseEmailField(serializers.EmailField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **options)

    def to_internal_value(self, data: str) -> str:
        return strip_padding(super().to_internal_value(data)).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **options)


class NewPasswordField(PasswordField):
    default_validators = [validate_password]
