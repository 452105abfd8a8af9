from pydantic import ValidationError
from rest_framework import status
from rest_framework.exceptions import APIException

MAX_REPORTED_FIELD_ERRORS = 20


class InvalidRequestError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_request"
    default_detail = "The request is invalid."

    def __init__(self, field_errors: dict[str, list[str]]) -> None:
        super().__init__()
        self.field_errors = field_errors


class RequestTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"


class ServiceUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The service is temporarily unavailable."


def get_field_errors(error: ValidationError) -> dict[str, list[str]]:
    """Group the first messages of `error` by dotted field path."""
    field_errors: dict[str, list[str]] = {}
    for detail in error.errors(include_input=False)[:MAX_REPORTED_FIELD_ERRORS]:
        field_path = ".".join(str(part) for part in detail["loc"])
        field_errors.setdefault(field_path, []).append(detail["msg"])
    return field_errors
