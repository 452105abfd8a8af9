"""Turns every failure into the `{code, message, fieldErrors?}` envelope."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, HttpResponse, JsonResponse
from rest_framework.exceptions import APIException, ErrorDetail
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.errors import InvalidRequestError, ServiceUnavailableError
from common.schemas import ErrorResponse

logger = logging.getLogger(__name__)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, OperationalError):
        logger.error("Database operation failed", exc_info=error)
        error = ServiceUnavailableError()
    response = exception_handler(error, context)
    if response is None or not isinstance(error, APIException):
        return None
    # simplejwt wraps its message in a dictionary.
    detail = error.detail if isinstance(error.detail, ErrorDetail) else error.default_detail
    response.data = ErrorResponse(
        code=error.default_code,
        message=str(detail),
        field_errors=error.field_errors if isinstance(error, InvalidRequestError) else None,
    )
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return JsonResponse({"code": "invalid_request", "message": "Bad request."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return JsonResponse({"code": "not_found", "message": "Not found."}, status=404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
