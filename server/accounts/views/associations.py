"""The files with which iOS and Android let the app use this domain's passkeys and links."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

# Android takes the same paths from the intent filters in app.config.ts.
LINKED_PATH_PATTERNS = ["/cards/*", "/scripts/*", "/playbooks/*"]


@require_safe
def serve_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.IOS_APP_IDS:
        raise Http404
    components = [{"/": pattern} for pattern in LINKED_PATH_PATTERNS]
    return JsonResponse(
        {
            "webcredentials": {"apps": settings.IOS_APP_IDS},
            "applinks": {"details": [{"appIDs": settings.IOS_APP_IDS, "components": components}]},
        }
    )


@require_safe
def serve_android_association(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_PACKAGE_NAME:
        raise Http404
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
