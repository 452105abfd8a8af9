"""Serves the exported web app. WhiteNoise serves its files; this module serves its routes."""

from collections.abc import Callable
from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.csrf import csrf_exempt

Handler = Callable[[HttpRequest], HttpResponse]

# A path under an API or asset prefix is never an app route, so a wrong one stays a 404.
APP_ROUTE_PATTERN = (
    r"^(?!(?:auth|account|entitlement|sync|documents|health|assets|_expo|\.well-known)(?:/|$))"
)

CONTENT_SECURITY_POLICY = {
    "default-src": ["'self'"],
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    "style-src": ["'self'", "'unsafe-inline'"],
    "font-src": ["'self'", "data:"],
    "img-src": ["'self'", "data:", "blob:"],
    "connect-src": ["'self'"],
    "object-src": ["'none'"],
    "base-uri": ["'none'"],
    "form-action": ["'self'"],
    "frame-ancestors": ["'none'"],
}


def build_content_security_policy() -> str:
    connect_sources = [*CONTENT_SECURITY_POLICY["connect-src"], *settings.CSP_CONNECT_ORIGINS]
    directives = {**CONTENT_SECURITY_POLICY, "connect-src": connect_sources}
    return "; ".join(" ".join([name, *sources]) for name, sources in directives.items())


def add_content_security_policy(get_response: Handler) -> Handler:
    policy = build_content_security_policy()

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Content-Security-Policy"] = policy
        return response

    return handle_request


@csrf_exempt
@cache_control(no_cache=True)
def serve_index_page(request: HttpRequest) -> HttpResponse:
    if request.method not in ("GET", "HEAD") or not settings.WHITENOISE_ROOT:
        raise Http404
    try:
        return HttpResponse((Path(settings.WHITENOISE_ROOT) / "index.html").read_bytes())
    except FileNotFoundError as error:
        raise Http404 from error
