"""The WebSocket, with the channel layer on Redis."""

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from accounts.services import start_session
from config.asgi import application
from tests.builders import build_bearer_header, build_card
from tests.processes import TIMEOUT_SECONDS
from tests.sync import push

pytestmark = pytest.mark.django_db(transaction=True)

UNAUTHENTICATED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
def token(coach):
    return start_session(coach)


@pytest.fixture
async def websocket():
    communicator = WebsocketCommunicator(application, "/sync/events")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    await get_channel_layer().close_pools()


@pytest.fixture
def _shorten_authentication_timeout(monkeypatch):
    monkeypatch.setattr("events.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)


async def authenticate(websocket, token):
    await websocket.send_json_to({"token": token})
    return await websocket.receive_json_from(TIMEOUT_SECONDS)


async def test_authentication_is_answered_with_changed(websocket, token):
    assert await authenticate(websocket, token) == {"type": "changed"}


async def test_push_notifies_the_account(websocket, token, api_client):
    await authenticate(websocket, token)

    await sync_to_async(push)(api_client, build_card())

    assert await websocket.receive_json_from(TIMEOUT_SECONDS) == {"type": "changed"}


async def test_push_does_not_notify_another_account(websocket, token, other_api_client):
    await authenticate(websocket, token)

    await sync_to_async(push)(other_api_client, build_card())

    assert await websocket.receive_nothing()


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not JSON"])
async def test_invalid_first_message_closes_the_socket(websocket, message):
    await websocket.send_to(message)

    assert await websocket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


@pytest.mark.usefixtures("_shorten_authentication_timeout")
async def test_socket_without_token_is_closed_after_the_timeout(websocket):
    assert await websocket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


async def test_signed_out_socket_is_closed_instead_of_notified(websocket, token, api_client):
    await authenticate(websocket, token)
    await sync_to_async(api_client.post)("/auth/sign-out", headers=build_bearer_header(token))

    await sync_to_async(push)(api_client, build_card())

    assert await websocket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


async def test_account_deletion_closes_the_socket(websocket, token, api_client):
    await authenticate(websocket, token)

    await sync_to_async(api_client.delete)("/account")

    assert await websocket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


async def test_unknown_path_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/other").connect(TIMEOUT_SECONDS)

    assert not is_connected
