from rest_framework import status
from rest_framework.exceptions import APIException


class EntitlementRequiredError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "entitlement_required"
    default_detail = "Changes require an active plan."


class InvalidReceiptError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_receipt"
    default_detail = "The receipt could not be verified."
