from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.endpoint import endpoint
from siteway.core.parsers import BoundedMultipartParser
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.photos.encoding import build_thumbnail
from siteway.photos.models import Photo
from siteway.photos.serializers import PhotoQuerySerializer, PhotoSerializer, PhotoUploadSerializer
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
    """Serves a record's photo. Its handler declares `query=PhotoQuerySerializer` and `response=PHOTO_RESPONSE`."""

    def build_photo_response(self, photo: Photo) -> HttpResponse:
        is_thumbnail = self.parse_query(PhotoQuerySerializer)["is_thumbnail"]
        with photo.file.open("rb") as file:
            content = file.read()
        return HttpResponse(build_thumbnail(content) if is_thumbnail else content, content_type="image/jpeg")
