from collections.abc import Callable
from typing import Any

from django.db import connection
from django.http import HttpRequest, HttpResponse

from common.web_app import Handler


def add_query_count_header(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        query_count = 0

        def count_query(execute: Callable[..., Any], *args: Any) -> Any:
            nonlocal query_count
            query_count += 1
            return execute(*args)

        with connection.execute_wrapper(count_query):
            response = get_response(request)
        response["X-Query-Count"] = query_count
        return response

    return handle_request
