from django.urls import path

from siteway.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/summary", views.InboxSummaryView.as_view()),
    path("notifications/read", views.MarkReadView.as_view()),
    path("push/registrations", views.PushRegistrationView.as_view()),
]
