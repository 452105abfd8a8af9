from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed

from common.limits import MAX_PASSKEYS


class AccountDeletedError(AuthenticationFailed):
    default_code = "account_deleted"
    default_detail = "The account was deleted."


class InvalidCodeError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_code"
    default_detail = "The code is wrong or has expired."


class PasskeySignInError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_passkey"
    default_detail = "The passkey could not be verified."


class PasskeyRegistrationError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_passkey"
    default_detail = "The passkey could not be registered."


class PasskeyLimitError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "passkey_limit"
    default_detail = f"An account holds at most {MAX_PASSKEYS} passkeys."
