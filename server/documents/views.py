from functools import partial

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user
from common.compression import compress_at_fastest_level
from common.parsers import validate_input
from common.views import BaseView, describe_operation
from documents import selectors, services
from documents.schemas import sync

SINCE_PARAMETER = OpenApiParameter(
    "since", OpenApiTypes.DATETIME, description="`cursor` of the last pull. Absent: everything."
)
BEFORE_PARAMETER = OpenApiParameter(
    "before", OpenApiTypes.INT, description="`id` of the last revision of the previous page."
)


class PushView(BaseView):
    @describe_operation("pushDocuments", {200: sync.PushResponse}, sync.PushRequest)
    def post(self, request: Request) -> Response:
        """Merge a batch of edits. Requires an entitlement."""
        body = validate_input(sync.PushRequest, request.data)
        return Response(services.push_documents(get_user(request), body))


class PullView(BaseView):
    @describe_operation("pullDocuments", {200: sync.PullResponse}, parameters=[SINCE_PARAMETER])
    def get(self, request: Request) -> Response:
        """Return one page of the documents changed after `since`."""
        query = validate_input(sync.PullQuery, request.query_params.dict())
        response = Response(selectors.pull_documents(get_user(request), query.since))
        response.add_post_render_callback(partial(compress_at_fastest_level, request))
        return response


class RevisionListView(BaseView):
    @describe_operation(
        "listRevisions", {200: sync.RevisionListResponse}, parameters=[BEFORE_PARAMETER]
    )
    def get(self, request: Request, id: str) -> Response:
        """Return one page of a document's earlier and superseded versions."""
        query = validate_input(sync.RevisionQuery, {**request.query_params.dict(), "id": id})
        return Response(selectors.list_revisions(get_user(request), query))
