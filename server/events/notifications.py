import asyncio
import logging
from functools import partial
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

from config.settings.connections import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


async def broadcast_change(user_id: UUID) -> None:
    """Tell the user's devices to pull. A failure is only logged, because they also poll."""
    try:
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            event = {"type": "account.changed"}
            await get_channel_layer().group_send(get_group_name(user_id), event)
    except (RedisError, OSError) as error:
        logger.warning("Could not broadcast a change: %r", error)


def notify_devices_on_commit(user_id: UUID) -> None:
    transaction.on_commit(partial(async_to_sync(broadcast_change), user_id))
