"""The request endpoints whose replies name a trip are served by siteway.trips."""

from django.urls import path

from siteway.commute_requests import views

urlpatterns = [path("requests/queue-summary", views.QueueSummaryView.as_view())]
