import io
from collections.abc import Mapping
from typing import IO, Any, cast

from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser, MultiPartParser

from siteway.core.constants import MAX_FILE_BYTES, MAX_JSON_BODY_BYTES
from siteway.core.errors import PayloadTooLargeError

# The boundaries, the part headers and the fields other than the file.
MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BoundedJsonParser(JSONParser):
    """Limits the size and the nesting depth of a JSON body."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            raise RequestDataTooBig(f"The JSON body exceeds {MAX_JSON_BODY_BYTES} bytes")
        try:
            return super().parse(io.BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error


class BoundedMultipartParser(MultiPartParser):
    """Refuses an oversized body before reading it. Django would write a file of any size to disk."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        content_length = int(cast(HttpRequest, stream).headers["Content-Length"])
        if content_length > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES:
            raise PayloadTooLargeError("file_too_large", "This file is larger than 10 MB.", field="file")
        return super().parse(stream, media_type, parser_context)
