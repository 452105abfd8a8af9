from django.urls import include, path, re_path

from common.health import HealthView
from common.web_app import APP_ROUTE_PATTERN, serve_index_page

urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("entitlements.urls")),
    path("", include("documents.urls")),
    path("health", HealthView.as_view()),
    re_path(APP_ROUTE_PATTERN, serve_index_page),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
