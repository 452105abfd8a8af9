from typing import Annotated, Any, Literal
from uuid import UUID

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from pydantic import AfterValidator, ConfigDict, Field

from common import limits
from common.schemas import Name, Schema, Text, Timestamp
from entitlements.schemas import Entitlement


def normalize_email(value: str) -> str:
    email = value.strip().lower()
    try:
        validate_email(email)
        # Lowercasing outside ASCII can change the length and merge distinct mailboxes.
        value.strip().encode("ascii")
    except (ValidationError, UnicodeEncodeError) as error:
        raise ValueError("not a valid email address") from error
    return email


Email = Annotated[
    Text,
    Field(max_length=limits.MAX_EMAIL_LENGTH, examples=["coach@example.com"]),
    AfterValidator(normalize_email),
]
ChallengeId = Annotated[UUID, Field(strict=False)]


class User(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    created_at: Timestamp


class CodeRequest(Schema):
    email: Email


class VerifyCodeRequest(Schema):
    email: Email
    code: Annotated[Text, Field(max_length=limits.MAX_ID_LENGTH)]


class SessionResponse(Schema):
    token: str
    user: User


class AccountResponse(Schema):
    user: User
    entitlement: Entitlement


class Passkey(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    name: str
    created_at: Timestamp
    last_used_at: Timestamp | None = None


class PasskeyListResponse(Schema):
    passkeys: list[Passkey]


class PasskeyRelyingParty(Schema):
    id: str
    name: str


class PasskeyUser(Schema):
    id: str
    name: str
    display_name: str


class PasskeyAlgorithm(Schema):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(Schema):
    type: Literal["public-key"]
    id: str


class PasskeyAuthenticatorSelection(Schema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(Schema):
    """WebAuthn's PublicKeyCredentialCreationOptionsJSON."""

    rp: PasskeyRelyingParty
    user: PasskeyUser
    challenge: str
    pub_key_cred_params: list[PasskeyAlgorithm]
    timeout: int
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: PasskeyAuthenticatorSelection
    attestation: Literal["none"]


class PasskeyRequestOptions(Schema):
    """WebAuthn's PublicKeyCredentialRequestOptionsJSON."""

    rp_id: str
    challenge: str
    timeout: int
    user_verification: Literal["required"]


class PasskeyRegistrationChallenge(Schema):
    challenge_id: UUID
    options: PasskeyCreationOptions


class PasskeySignInChallenge(Schema):
    challenge_id: UUID
    options: PasskeyRequestOptions


class PasskeyRegistrationRequest(Schema):
    challenge_id: ChallengeId
    name: Name
    credential: dict[str, Any] = Field(description="WebAuthn's RegistrationResponseJSON.")


class PasskeySignInRequest(Schema):
    challenge_id: ChallengeId
    credential: dict[str, Any] = Field(description="WebAuthn's AuthenticationResponseJSON.")
