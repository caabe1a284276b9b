from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.parsers import BoundedMultipartParser
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.photos.models import Photo
from siteway.photos.serializers import PhotoSerializer, PhotoUploadSerializer
from siteway.photos.services import upload_photo

PHOTO_RESPONSE = {(status.HTTP_200_OK, "image/jpeg"): OpenApiTypes.BINARY}


class PhotoUploadView(ApiView):
    parser_classes = [BoundedMultipartParser]

    @endpoint(
        "upload_photo",
        roles=[Role.DRIVER, Role.CLERK, Role.INSPECTOR],
        topics=[Topic.PHOTOS],
        body=PhotoUploadSerializer,
        response=PhotoSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(PhotoUploadSerializer)
        is_created = upload_photo(uploader=self.user, **values)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(PhotoSerializer({"id": values["record_id"]}).data, status=status_code)


class PhotoDownloadView(ApiView):
    """The base of a view that serves a record's photo. Declare `response=PHOTO_RESPONSE` on its handler."""

    def build_photo_response(self, photo: Photo) -> FileResponse:
        return FileResponse(photo.file.open("rb"), content_type="image/jpeg")
