from django.conf import settings
from rest_framework import serializers

from siteway.accounts.models import User
from siteway.accounts.serializers.fields import LowerCaseEmailField, PasswordField
from siteway.core.serializers import InputSerializer, ModelOutputSerializer, OutputSerializer
from siteway.locations.serializers import LocationSummarySerializer


class SignInSerializer(InputSerializer):
    email = LowerCaseEmailField()
    password = PasswordField()


class RefreshTokenSerializer(InputSerializer):
    refresh = serializers.CharField()


class AccessTokenSerializer(OutputSerializer):
    access = serializers.CharField()


class TokenPairSerializer(AccessTokenSerializer):
    refresh = serializers.CharField()


class ProfileSerializer(ModelOutputSerializer[User]):
    hub_id = serializers.UUIDField(allow_null=True)
    hub_name = serializers.CharField(source="hub.name", allow_null=True)
    locations = LocationSummarySerializer(many=True)
    has_accepted_privacy_notice = serializers.BooleanField()
    time_zone = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [
            "id",
            "name",
            "email",
            "employee_number",
            "roles",
            "hub_id",
            "hub_name",
            "locations",
            "is_commute_entitled",
            "has_accepted_privacy_notice",
            "time_zone",
        ]

    def get_time_zone(self, user: User) -> str:
        return str(settings.TIME_ZONE)
