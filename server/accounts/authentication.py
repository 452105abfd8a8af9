from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.authentication import BaseAuthentication, get_authorization_header
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import DeviceSession, User

SESSION_ID_CLAIM = "sid"


def find_session(encoded_token: str) -> DeviceSession | None:
    """Return the session that `encoded_token` names, unless it is invalid, expired or revoked."""
    try:
        # simplejwt annotates the encoded string as Token.
        session_id = AccessToken(cast(Token, encoded_token)).get(SESSION_ID_CLAIM)
    except TokenError:
        return None
    return DeviceSession.objects.select_related("user").filter(id=session_id).first()


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, encoded_token = get_authorization_header(request).decode("latin1").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(encoded_token)
        if session is None:
            raise AuthenticationFailed("The token is invalid, expired or revoked.")
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceSessionScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Registers the bearer scheme with drf-spectacular."""

    target_class = "accounts.authentication.DeviceSessionAuthentication"


def get_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)


def get_user(request: Request) -> User:
    return get_session(request).user
