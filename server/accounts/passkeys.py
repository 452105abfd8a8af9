"""The WebAuthn registration and sign-in ceremonies."""

import re
from datetime import timedelta
from typing import Any
from uuid import UUID

import webauthn
from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound
from webauthn.helpers import (
    bytes_to_base64url,
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_client_data_json,
    parse_registration_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)
from webauthn.registration.verify_registration_response import VerifiedRegistration

from accounts import schemas
from accounts.errors import PasskeyLimitError, PasskeyRegistrationError, PasskeySignInError
from accounts.models import Passkey, PasskeyChallenge, User
from accounts.services import lock_user
from common.limits import MAX_PASSKEYS

CHALLENGE_LIFETIME = timedelta(minutes=5)
CEREMONY_TIMEOUT_MILLISECONDS = 120_000
MAX_CREDENTIAL_ID_BYTES = 1023

# py_webauthn lets built-in exceptions escape when a credential's binary fields are malformed.
VERIFICATION_ERRORS = (WebAuthnException, ValueError, TypeError, LookupError, AttributeError)


def create_challenge(user: User | None, challenge: bytes) -> UUID:
    expires_at = timezone.now() + CHALLENGE_LIFETIME
    return PasskeyChallenge.objects.create(user=user, challenge=challenge, expires_at=expires_at).id


@transaction.atomic
def consume_challenge(user: User | None, challenge_id: UUID) -> bytes | None:
    challenges = PasskeyChallenge.objects.filter(user=user, expires_at__gt=timezone.now())
    stored_challenge = challenges.select_for_update().filter(id=challenge_id).first()
    if stored_challenge is None:
        return None
    stored_challenge.delete()
    return bytes(stored_challenge.challenge)


def get_expected_origins(client_data_json: bytes) -> list[str]:
    """List the Android apps' origins, plus the client's own if it is an allowed web origin."""
    origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.ANDROID_CERT_FINGERPRINTS
    ]
    client_origin = parse_client_data_json(client_data_json).origin
    if re.fullmatch(settings.PASSKEY_ORIGIN_PATTERN, client_origin):
        origins.append(client_origin)
    return origins


def check_passkey_limit(user: User) -> None:
    if Passkey.objects.filter(user=user).count() >= MAX_PASSKEYS:
        raise PasskeyLimitError


def start_registration(user: User) -> schemas.PasskeyRegistrationChallenge:
    check_passkey_limit(user)
    options = webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_RELYING_PARTY_ID,
        rp_name=settings.PASSKEY_RELYING_PARTY_NAME,
        user_id=user.id.bytes,
        user_name=user.email,
        timeout=CEREMONY_TIMEOUT_MILLISECONDS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id))
            for passkey in Passkey.objects.filter(user=user)
        ],
    )
    return schemas.PasskeyRegistrationChallenge(
        challenge_id=create_challenge(user, options.challenge),
        options=schemas.PasskeyCreationOptions.model_validate(options_to_json_dict(options)),
    )


def verify_registration(challenge: bytes, credential_json: dict[str, Any]) -> VerifiedRegistration:
    try:
        credential = parse_registration_credential_json(credential_json)
        return webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_RELYING_PARTY_ID,
            expected_origin=get_expected_origins(credential.response.client_data_json),
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        raise PasskeyRegistrationError from error


def finish_registration(user: User, request: schemas.PasskeyRegistrationRequest) -> Passkey:
    challenge = consume_challenge(user, request.challenge_id)
    if challenge is None:
        raise PasskeyRegistrationError
    registration = verify_registration(challenge, request.credential)
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise PasskeyRegistrationError
    try:
        with transaction.atomic():
            lock_user(user)
            check_passkey_limit(user)
            return Passkey.objects.create(
                user=user,
                name=request.name,
                credential_id=registration.credential_id,
                public_key=registration.credential_public_key,
                sign_count=registration.sign_count,
            )
    except IntegrityError as error:
        raise PasskeyRegistrationError("The passkey is already registered.") from error


def start_sign_in() -> schemas.PasskeySignInChallenge:
    """Ask for a discoverable credential, so that the options reveal nothing about any account."""
    options = webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_RELYING_PARTY_ID,
        timeout=CEREMONY_TIMEOUT_MILLISECONDS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return schemas.PasskeySignInChallenge(
        challenge_id=create_challenge(None, options.challenge),
        options=schemas.PasskeyRequestOptions.model_validate(options_to_json_dict(options)),
    )


def finish_sign_in(request: schemas.PasskeySignInRequest) -> User:
    challenge = consume_challenge(None, request.challenge_id)
    if challenge is None:
        raise PasskeySignInError
    try:
        credential = parse_authentication_credential_json(request.credential)
        passkey = Passkey.objects.select_related("user").get(credential_id=credential.raw_id)
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_RELYING_PARTY_ID,
            expected_origin=get_expected_origins(credential.response.client_data_json),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (Passkey.DoesNotExist, *VERIFICATION_ERRORS) as error:
        raise PasskeySignInError from error
    Passkey.objects.filter(id=passkey.id).update(
        sign_count=authentication.new_sign_count, last_used_at=timezone.now()
    )
    return passkey.user


def delete_passkey(user: User, passkey_id: UUID) -> None:
    deleted_count, _ = Passkey.objects.filter(user=user, id=passkey_id).delete()
    if deleted_count == 0:
        raise NotFound
