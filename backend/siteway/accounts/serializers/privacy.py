from django.utils.text import normalize_newlines
from rest_framework import serializers

from siteway.accounts.constants import MAX_PRIVACY_NOTICE_LENGTH
from siteway.accounts.models import PrivacyNotice
from siteway.core.serializers import InputSerializer, ModelOutputSerializer


class PrivacyNoticeSerializer(ModelOutputSerializer[PrivacyNotice]):
    class Meta:
        model = PrivacyNotice
        fields = ["version", "text", "published_at"]


class PrivacyAcknowledgementSerializer(InputSerializer):
    version = serializers.IntegerField()


class PrivacyNoticePublicationSerializer(InputSerializer):
    version = serializers.IntegerField(min_value=1, max_value=1_000_000, help_text="The current version plus one.")
    text = serializers.CharField(
        max_length=MAX_PRIVACY_NOTICE_LENGTH, help_text='Paragraphs. A line that starts with "# " is a heading.'
    )

    def validate_text(self, text: str) -> str:
        if all(line.startswith("# ") for line in text.splitlines() if line.strip()):
            raise serializers.ValidationError("Write at least one paragraph under the headings.")
        return normalize_newlines(text)
