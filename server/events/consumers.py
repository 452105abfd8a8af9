import asyncio
from contextlib import suppress
from typing import Any

from autobahn.exception import Disconnected
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from pydantic import Field, ValidationError

from accounts.authentication import find_session
from common.schemas import Schema
from events.notifications import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401
CHANGED_MESSAGE = '{"type":"changed"}'


class AuthenticationMessage(Schema):
    token: str = Field(max_length=2000)


class SyncEventsConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Takes `{"token": ...}` as its first message, then reports each change of the account."""

    token: str | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token is not None:
            return
        self.timeout_task.cancel()
        try:
            self.token = AuthenticationMessage.model_validate_json(text_data or "").token
        except ValidationError:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        session = await database_sync_to_async(find_session)(self.token)
        if session is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        group_name = get_group_name(session.user_id)
        # The base class leaves every group in `groups` on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Covers the changes made before the subscription started.
        await self.send_changed_message()

    async def account_changed(self, event: dict[str, Any]) -> None:
        """Handle the channel layer's `account.changed` event."""
        if await database_sync_to_async(find_session)(self.token) is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
        else:
            await self.send_changed_message()

    async def send_changed_message(self) -> None:
        # Daphne raises if the client started to close the socket during the session lookup.
        with suppress(Disconnected):
            await self.send(CHANGED_MESSAGE)
