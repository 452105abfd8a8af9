import gzip

from django.http import HttpRequest, HttpResponse
from django.middleware.gzip import re_accepts_gzip
from django.utils.cache import patch_vary_headers


def compress_at_fastest_level(request: HttpRequest, response: HttpResponse) -> None:
    """Gzip `response` at level 1. GZipMiddleware then skips it.

    On a page of cards, the middleware's fixed level 6 takes five times as long, and shrinks the
    page to an eighth instead of a sixth.
    """
    patch_vary_headers(response, ["Accept-Encoding"])
    if re_accepts_gzip.search(request.headers.get("Accept-Encoding", "")):
        response.content = gzip.compress(response.content, compresslevel=1)
        response["Content-Encoding"] = "gzip"
