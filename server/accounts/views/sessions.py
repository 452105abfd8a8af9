from rest_framework.request import Request
from rest_framework.response import Response

from accounts import codes, schemas, services
from accounts.authentication import get_session, get_user
from accounts.models import User
from accounts.rate_limits import count_client_request
from common.parsers import validate_input
from common.views import BaseView, PublicView, describe_operation
from entitlements.selectors import get_entitlement


def build_session_response(user: User, token: str) -> Response:
    return Response(schemas.SessionResponse(token=token, user=schemas.User.model_validate(user)))


class CodeView(PublicView):
    @describe_operation("requestCode", {202: None}, schemas.CodeRequest)
    def post(self, request: Request) -> Response:
        """Email a sign-in code. The response is the same for known and unknown addresses."""
        count_client_request("code_requests_per_client", request)
        codes.send_code(validate_input(schemas.CodeRequest, request.data).email)
        return Response(status=202)


class VerifyCodeView(PublicView):
    @describe_operation("verifyCode", {200: schemas.SessionResponse}, schemas.VerifyCodeRequest)
    def post(self, request: Request) -> Response:
        """Exchange a code for a token. The first sign-in creates the account."""
        count_client_request("sign_in_requests_per_client", request)
        body = validate_input(schemas.VerifyCodeRequest, request.data)
        codes.consume_code(body.email, body.code)
        user = services.get_or_create_user(body.email)
        return build_session_response(user, services.start_session(user))


class RenewView(BaseView):
    @describe_operation("renewSession", {200: schemas.SessionResponse})
    def post(self, request: Request) -> Response:
        """Issue a new 90-day token for this session. The old token stays valid."""
        session = get_session(request)
        return build_session_response(session.user, services.renew_session(session))


class SignOutView(BaseView):
    @describe_operation("signOut", {204: None})
    def post(self, request: Request) -> Response:
        """Revoke every token of this session."""
        get_session(request).delete()
        return Response(status=204)


class AccountView(BaseView):
    @describe_operation("getAccount", {200: schemas.AccountResponse})
    def get(self, request: Request) -> Response:
        user = get_user(request)
        return Response(
            schemas.AccountResponse(
                user=schemas.User.model_validate(user), entitlement=get_entitlement(user)
            )
        )

    @describe_operation("deleteAccount", {204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account with its sessions, passkeys, entitlement, documents and revisions."""
        services.delete_account(get_user(request))
        return Response(status=204)
