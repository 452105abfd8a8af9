from channels.generic.websocket import AsyncWebsocketConsumer
from django.urls import path, re_path

from events.consumers import SyncEventsConsumer


class NotFoundConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Refuses the handshake. Without it, the router raises for an unknown path."""

    async def connect(self) -> None:
        await self.close()


websocket_urlpatterns = [
    path("sync/events", SyncEventsConsumer.as_asgi()),
    re_path("", NotFoundConsumer.as_asgi()),
]
