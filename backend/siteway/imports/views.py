import io
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from siteway.core.constants import MAX_FILE_BYTES
from siteway.core.endpoint import endpoint
from siteway.core.parsers import BoundedMultipartParser
from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.core.views import ApiView
from siteway.imports import selectors, services
from siteway.imports.constants import MAX_ROW_COUNT
from siteway.imports.serializers import (
    ImportConfirmationSerializer,
    ImportGuideQuerySerializer,
    ImportGuideSerializer,
    ImportJobQuerySerializer,
    ImportJobSerializer,
    ImportRowQuerySerializer,
    ImportRowSerializer,
    ImportTemplateQuerySerializer,
    ImportUploadSerializer,
)
from siteway.imports.template_files import MEDIA_TYPE_BY_FORMAT, build_template, describe_columns


class ImportJobListView(ApiView):
    parser_classes = [BoundedMultipartParser]

    @endpoint(
        "list_import_jobs",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.IMPORTS],
        query=ImportJobQuerySerializer,
        response=ImportJobSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The caller's imports of the last 7 days, newest first."""
        jobs = selectors.list_jobs(uploader=self.user, **self.parse_query(ImportJobQuerySerializer))
        return self.build_page_response(jobs, ImportJobSerializer)

    @endpoint(
        "upload_import_file",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.IMPORTS],
        body=ImportUploadSerializer,
        response=ImportJobSerializer,
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(ImportUploadSerializer)
        is_created = services.upload_file(uploader=self.user, **values)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        job = selectors.get_job(job_id=values["record_id"], uploader=self.user)
        return Response(ImportJobSerializer(job).data, status=status_code)


class ImportJobDetailView(ApiView):
    @endpoint("get_import_job", roles=[Role.ADMINISTRATOR], topics=[Topic.IMPORTS], response=ImportJobSerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        return Response(ImportJobSerializer(selectors.get_job(job_id=job_id, uploader=self.user)).data)


class ImportRowListView(ApiView):
    @endpoint(
        "list_import_rows",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.IMPORTS],
        query=ImportRowQuerySerializer,
        response=ImportRowSerializer(many=True),
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        job = selectors.get_job(job_id=job_id, uploader=self.user)
        rows = selectors.list_rows(job=job, **self.parse_query(ImportRowQuerySerializer))
        return self.build_page_response(rows, ImportRowSerializer)


class ImportConfirmationView(ApiView):
    @endpoint(
        "confirm_import_job",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.IMPORTS],
        body=ImportConfirmationSerializer,
        response=ImportJobSerializer,
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        """The job becomes saving, then completed, failed, or ready again if its records changed in the meantime."""
        services.confirm_job(job_id=job_id, uploader=self.user, **self.parse_body(ImportConfirmationSerializer))
        return Response(ImportJobSerializer(selectors.get_job(job_id=job_id, uploader=self.user)).data)


class ImportGuideView(ApiView):
    @endpoint(
        "get_import_guide",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.SYSTEM],
        query=ImportGuideQuerySerializer,
        response=ImportGuideSerializer,
    )
    def get(self, request: Request) -> Response:
        columns = describe_columns(**self.parse_query(ImportGuideQuerySerializer))
        guide = {"columns": columns, "max_file_bytes": MAX_FILE_BYTES, "max_row_count": MAX_ROW_COUNT}
        return Response(ImportGuideSerializer(guide).data)


class ImportTemplateView(ApiView):
    @endpoint(
        "download_import_template",
        roles=[Role.ADMINISTRATOR],
        topics=[Topic.SYSTEM],
        query=ImportTemplateQuerySerializer,
        response={
            (status.HTTP_200_OK, media_type): OpenApiTypes.BINARY for media_type in MEDIA_TYPE_BY_FORMAT.values()
        },
    )
    def get(self, request: Request) -> FileResponse:
        query = self.parse_query(ImportTemplateQuerySerializer)
        return FileResponse(
            io.BytesIO(build_template(**query)),
            as_attachment=True,
            filename=f"siteway-{query['kind']}.{query['file_format']}",
            content_type=MEDIA_TYPE_BY_FORMAT[query["file_format"]],
        )
