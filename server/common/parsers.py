import json
from collections.abc import Mapping
from typing import IO, Any, TypeVar

from pydantic import ValidationError
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

from common.errors import InvalidRequestError, RequestTooLargeError, get_field_errors
from common.limits import MAX_REQUEST_BYTES
from common.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


class SizeLimitedJSONParser(BaseParser):
    """Enforces MAX_REQUEST_BYTES, because REST framework ignores Django's upload limit."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_REQUEST_BYTES + 1)
        if len(body) > MAX_REQUEST_BYTES:
            raise RequestTooLargeError(f"The request body exceeds {MAX_REQUEST_BYTES} bytes.")
        try:
            return json.loads(body)
        except (ValueError, RecursionError) as error:
            raise ParseError("The request body is not valid JSON.") from error


def validate_input(schema: type[SchemaT], data: object) -> SchemaT:
    try:
        return schema.model_validate(data)
    except ValidationError as error:
        raise InvalidRequestError(get_field_errors(error)) from error
