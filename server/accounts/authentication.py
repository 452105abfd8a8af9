from typing import Any, cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.authentication import BaseAuthentication, get_authorization_header
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.errors import AccountDeletedError
from accounts.models import DeviceSession, RetiredUserId, User

SESSION_ID_CLAIM = "sid"
USER_ID_CLAIM = "sub"


def read_claim(encoded_token: str, claim: str) -> Any:
    """Return the value of `claim`, or None if `encoded_token` is invalid or expired."""
    try:
        # simplejwt annotates the encoded string as Token.
        return AccessToken(cast(Token, encoded_token)).get(claim)
    except TokenError:
        return None


def find_session(encoded_token: str) -> DeviceSession | None:
    """Return the session that `encoded_token` names, unless it is invalid, expired or revoked."""
    session_id = read_claim(encoded_token, SESSION_ID_CLAIM)
    return DeviceSession.objects.select_related("user").filter(id=session_id).first()


def is_account_deleted(encoded_token: str) -> bool:
    return RetiredUserId.objects.filter(id=read_claim(encoded_token, USER_ID_CLAIM)).exists()


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, encoded_token = get_authorization_header(request).decode("latin1").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(encoded_token)
        if session is not None:
            return session.user, session
        if is_account_deleted(encoded_token):
            raise AccountDeletedError
        raise AuthenticationFailed("The token is invalid, expired or revoked.")

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceSessionScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Registers the bearer scheme with drf-spectacular."""

    target_class = "accounts.authentication.DeviceSessionAuthentication"


def get_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)


def get_user(request: Request) -> User:
    return get_session(request).user
