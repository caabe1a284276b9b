from django.urls import path

from siteway.accounts.views import privacy, sign_in

urlpatterns = [
    path("auth/login", sign_in.SignInView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/logout", sign_in.SignOutView.as_view()),
    path("me", sign_in.ProfileView.as_view()),
    path("privacy/notice", privacy.PrivacyNoticeView.as_view()),
    path("privacy/ack", privacy.PrivacyAcknowledgementView.as_view()),
]
