import gc
import os
import warnings

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# WhiteNoise reads files synchronously, so Django buffers them. The web app's files are small.
warnings.filterwarnings("ignore", message="StreamingHttpResponse must consume synchronous")

http_application = get_asgi_application()

# The consumer imports models, which requires the application registry that the call above loads.
from events.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)

# A sync batch allocates enough objects to trigger full collections. Exempt the loaded modules.
gc.freeze()
