import uuid

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.authentication import SESSION_ID_CLAIM, USER_ID_CLAIM
from accounts.errors import AccountDeletedError
from accounts.hashing import compute_keyed_hash
from accounts.models import DeviceSession, RetiredUserId, SignInCode, User
from events.notifications import notify_devices_on_commit


def derive_user_id(email: str) -> uuid.UUID:
    """Derive the id of a new account from `email`.

    Devices keep their documents under the user id. An account that a database restore lost
    therefore has to get the same id again, and an account that was deleted a different one.
    """
    user_id = uuid.uuid5(uuid.NAMESPACE_OID, compute_keyed_hash("user_id", email))
    while RetiredUserId.objects.filter(id=user_id).exists():
        user_id = uuid.uuid5(user_id, "successor")
    return user_id


def get_or_create_user(email: str) -> User:
    user, _ = User.objects.get_or_create(
        email=email, defaults={"id": lambda: derive_user_id(email)}
    )
    return user


def lock_user(user: User) -> None:
    """Serialize the transactions that write the data of `user`."""
    if User.objects.select_for_update(no_key=True).filter(id=user.id).first() is None:
        raise AccountDeletedError


@transaction.atomic
def delete_account(user: User) -> None:
    lock_user(user)
    RetiredUserId.objects.create(id=user.id)
    SignInCode.objects.filter(email=user.email).delete()
    notify_devices_on_commit(user.id)
    user.delete()


def build_token(session: DeviceSession) -> str:
    token = AccessToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    token[USER_ID_CLAIM] = str(session.user_id)
    return str(token)


def start_session(user: User) -> str:
    expires_at = timezone.now() + AccessToken.lifetime
    return build_token(DeviceSession.objects.create(user=user, expires_at=expires_at))


def renew_session(session: DeviceSession) -> str:
    """Issue another token. Earlier ones stay valid, in case the response is lost."""
    expires_at = timezone.now() + AccessToken.lifetime
    DeviceSession.objects.filter(id=session.id).update(expires_at=expires_at)
    return build_token(session)
