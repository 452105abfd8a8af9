from django.urls import path

from entitlements.views import VerifyReceiptView

urlpatterns = [path("entitlement/verify", VerifyReceiptView.as_view())]
