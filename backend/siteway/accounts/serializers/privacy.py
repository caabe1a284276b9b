from rest_framework import serializers

from siteway.accounts.models import PrivacyNotice
from siteway.core.serializers import InputSerializer, ModelOutputSerializer


class PrivacyNoticeSerializer(ModelOutputSerializer[PrivacyNotice]):
    class Meta:
        model = PrivacyNotice
        fields = ["version", "text", "published_at"]


class PrivacyAcknowledgementSerializer(InputSerializer):
    version = serializers.IntegerField()
