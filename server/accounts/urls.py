from django.urls import path

from accounts.views import associations, passkeys, sessions

urlpatterns = [
    path("auth/code", sessions.CodeView.as_view()),
    path("auth/verify", sessions.VerifyCodeView.as_view()),
    path("auth/renew", sessions.RenewView.as_view()),
    path("auth/sign-out", sessions.SignOutView.as_view()),
    path("account", sessions.AccountView.as_view()),
    path("auth/passkey/register/options", passkeys.RegistrationOptionsView.as_view()),
    path("auth/passkey/register", passkeys.RegistrationView.as_view()),
    path("auth/passkey/sign-in/options", passkeys.SignInOptionsView.as_view()),
    path("auth/passkey/sign-in", passkeys.SignInView.as_view()),
    path("auth/passkey/credentials", passkeys.PasskeyListView.as_view()),
    path("auth/passkey/credentials/<uuid:id>", passkeys.PasskeyDetailView.as_view()),
    path(".well-known/apple-app-site-association", associations.serve_apple_association),
    path(".well-known/assetlinks.json", associations.serve_android_association),
]
