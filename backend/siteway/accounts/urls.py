from django.urls import path

from siteway.accounts.views import passwords, privacy, sign_in, users

urlpatterns = [
    path("auth/login", sign_in.SignInView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/logout", sign_in.SignOutView.as_view()),
    path("auth/password-code", passwords.PasswordCodeRequestView.as_view()),
    path("auth/password", passwords.PasswordCodeRedemptionView.as_view()),
    path("me", sign_in.ProfileView.as_view()),
    path("me/password", passwords.PasswordChangeView.as_view()),
    path("users", users.UserListView.as_view()),
    path("users/summary", users.UserCountsView.as_view()),
    path("users/<uuid:user_id>/invitation", users.InvitationView.as_view()),
    path("privacy/notices", privacy.PrivacyNoticePublicationView.as_view()),
    path("privacy/notice", privacy.PrivacyNoticeView.as_view()),
    path("privacy/ack", privacy.PrivacyAcknowledgementView.as_view()),
]
