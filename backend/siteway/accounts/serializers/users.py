from rest_framework import serializers

from siteway.accounts.constants import MAX_CLERK_LOCATION_COUNT, MAX_EMPLOYEE_NUMBER_LENGTH
from siteway.accounts.models import User, UserStatus
from siteway.accounts.serializers.fields import LowerCaseEmailField, NewPasswordField
from siteway.core.constants import MAX_NAME_LENGTH
from siteway.core.roles import Role
from siteway.core.serializers import (
    BoundedListField,
    CreateSerializer,
    InputSerializer,
    ModelOutputSerializer,
    OutputSerializer,
    SearchQuerySerializer,
)
from siteway.locations.serializers import LocationSummarySerializer


class UserSerializer(ModelOutputSerializer[User]):
    hub_id = serializers.UUIDField(allow_null=True)
    hub_name = serializers.CharField(source="hub.name", allow_null=True)
    locations = LocationSummarySerializer(many=True)
    status = serializers.ChoiceField(UserStatus.choices, help_text="An invited user has not set a password yet.")
    last_sign_in_at = serializers.DateTimeField(source="last_login", allow_null=True)

    class Meta:
        model = User
        fields = [
            "id",
            "name",
            "email",
            "employee_number",
            "status",
            "is_active",
            "roles",
            "hub_id",
            "hub_name",
            "locations",
            "is_commute_entitled",
            "last_sign_in_at",
            "created_at",
        ]


class UserCountsSerializer(OutputSerializer):
    active_count = serializers.IntegerField(help_text="Includes invited users.")
    invited_count = serializers.IntegerField()
    inactive_count = serializers.IntegerField()


class UserQuerySerializer(SearchQuerySerializer):
    role = serializers.ChoiceField(Role.choices, required=False)
    hub_id = serializers.UUIDField(required=False)
    status = serializers.ChoiceField(UserStatus.choices, required=False)
    is_active = serializers.BooleanField(allow_null=True, default=None)


class UserUpdateSerializer(InputSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = LowerCaseEmailField()
    employee_number = serializers.CharField(max_length=MAX_EMPLOYEE_NUMBER_LENGTH)
    roles = BoundedListField(
        child=serializers.ChoiceField(Role.choices),
        min_length=1,
        max_length=len(Role),
        error_messages={"min_length": "Choose at least one role."},
    )
    hub_id = serializers.UUIDField(required=False, allow_null=True)
    location_ids = BoundedListField(child=serializers.UUIDField(), max_length=MAX_CLERK_LOCATION_COUNT, required=False)
    is_commute_entitled = serializers.BooleanField(required=False)
    is_active = serializers.BooleanField(required=False)
    password = NewPasswordField(required=False, help_text="For staff with no mailbox. Replaces the invitation.")

    def validate_roles(self, roles: list[str]) -> list[str]:
        return list(dict.fromkeys(roles))


class UserCreateSerializer(CreateSerializer, UserUpdateSerializer):
    pass
