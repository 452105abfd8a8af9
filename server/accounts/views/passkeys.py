from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from accounts import passkeys, schemas, services
from accounts.authentication import get_user
from accounts.models import Passkey
from accounts.rate_limits import count_client_request
from accounts.views.sessions import build_session_response
from common.parsers import validate_input
from common.views import BaseView, PublicView, describe_operation


class RegistrationOptionsView(BaseView):
    @describe_operation("startPasskeyRegistration", {200: schemas.PasskeyRegistrationChallenge})
    def post(self, request: Request) -> Response:
        count_client_request("sign_in_requests_per_client", request)
        return Response(passkeys.start_registration(get_user(request)))


class RegistrationView(BaseView):
    @describe_operation(
        "finishPasskeyRegistration", {201: schemas.Passkey}, schemas.PasskeyRegistrationRequest
    )
    def post(self, request: Request) -> Response:
        body = validate_input(schemas.PasskeyRegistrationRequest, request.data)
        passkey = passkeys.finish_registration(get_user(request), body)
        return Response(schemas.Passkey.model_validate(passkey), status=201)


class SignInOptionsView(PublicView):
    @describe_operation("startPasskeySignIn", {200: schemas.PasskeySignInChallenge})
    def post(self, request: Request) -> Response:
        count_client_request("sign_in_requests_per_client", request)
        return Response(passkeys.start_sign_in())


class SignInView(PublicView):
    @describe_operation(
        "finishPasskeySignIn", {200: schemas.SessionResponse}, schemas.PasskeySignInRequest
    )
    def post(self, request: Request) -> Response:
        count_client_request("sign_in_requests_per_client", request)
        user = passkeys.finish_sign_in(validate_input(schemas.PasskeySignInRequest, request.data))
        return build_session_response(user, services.start_session(user))


class PasskeyListView(BaseView):
    @describe_operation("listPasskeys", {200: schemas.PasskeyListResponse})
    def get(self, request: Request) -> Response:
        rows = Passkey.objects.filter(user=get_user(request)).order_by("created_at")
        items = [schemas.Passkey.model_validate(row) for row in rows]
        return Response(schemas.PasskeyListResponse(passkeys=items))


class PasskeyDetailView(BaseView):
    @describe_operation("deletePasskey", {204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        passkeys.delete_passkey(get_user(request), id)
        return Response(status=204)
