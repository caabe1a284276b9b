from rest_framework import serializers

from siteway.core.serializers import CreateSerializer, InputSerializer, OutputSerializer


class PhotoUploadSerializer(CreateSerializer):
    file = serializers.FileField()


class PhotoQuerySerializer(InputSerializer):
    is_thumbnail = serializers.BooleanField(default=False, help_text="Scales the long side down to 320 pixels.")


class PhotoSerializer(OutputSerializer):
    id = serializers.UUIDField()
