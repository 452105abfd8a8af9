from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user
from common.parsers import validate_input
from common.views import BaseView, describe_operation
from entitlements.schemas import Entitlement, VerifyReceiptRequest
from entitlements.selectors import get_entitlement
from entitlements.services import redeem_receipt


class VerifyReceiptView(BaseView):
    @describe_operation("verifyReceipt", {200: Entitlement}, VerifyReceiptRequest)
    def post(self, request: Request) -> Response:
        user = get_user(request)
        redeem_receipt(user, validate_input(VerifyReceiptRequest, request.data))
        return Response(get_entitlement(user))
