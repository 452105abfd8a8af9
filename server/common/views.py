from collections.abc import Callable
from typing import Any, TypeVar

from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.utils.cache import add_never_cache_headers
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from common.schemas import ErrorResponse, Schema

HandlerT = TypeVar("HandlerT", bound=Callable[..., Any])


class BaseView(APIView):
    """Requires a bearer token. Responses hold account data, so no cache may keep them."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        response = super().dispatch(request, *args, **kwargs)
        add_never_cache_headers(response)
        return response


class PublicView(BaseView):
    """Ignores the bearer token, so that a revoked one does not prevent signing in again."""

    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        return "Bearer"


def describe_operation(
    operation_id: str,
    responses: dict[int, type[Schema] | None],
    request: type[Schema] | None = None,
    parameters: list[OpenApiParameter] | None = None,
) -> Callable[[HandlerT], HandlerT]:
    """Declare a handler in the OpenAPI file. Every status outside `responses` is an error."""
    return extend_schema(
        operation_id=operation_id,
        request=request,
        parameters=parameters,
        responses={**responses, "default": ErrorResponse},
    )
