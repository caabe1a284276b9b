from rest_framework import serializers

from siteway.accounts.constants import PASSWORD_CODE_LENGTH
from siteway.accounts.serializers.fields import LowerCaseEmailField, NewPasswordField, PasswordField
from siteway.core.serializers import InputSerializer


class PasswordCodeRecipientSerializer(InputSerializer):
    email = LowerCaseEmailField()


class PasswordCodeRedemptionSerializer(PasswordCodeRecipientSerializer):
    code = serializers.CharField(
        max_length=2 * PASSWORD_CODE_LENGTH, help_text=f"{PASSWORD_CODE_LENGTH} digits. Spaces are ignored."
    )
    password = NewPasswordField()

    def validate_code(self, code: str) -> str:
        return "".join(code.split())


class PasswordChangeSerializer(InputSerializer):
    current_password = PasswordField()
    new_password = NewPasswordField()
