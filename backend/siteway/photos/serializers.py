from rest_framework import serializers

from siteway.core.serializers import CreateSerializer, OutputSerializer


class PhotoUploadSerializer(CreateSerializer):
    file = serializers.FileField()


class PhotoSerializer(OutputSerializer):
    id = serializers.UUIDField()
