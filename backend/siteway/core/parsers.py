import io
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from siteway.core.constants import MAX_JSON_BODY_BYTES
from siteway.core.errors import PayloadTooLargeError


class BoundedJsonParser(JSONParser):
    """Limits the size and the nesting depth of a JSON body."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            raise PayloadTooLargeError("body_too_large", "This is too much to send at once. The limit is 1 MB.")
        try:
            return super().parse(io.BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
