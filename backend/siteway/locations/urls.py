from django.urls import path

from siteway.locations import views

urlpatterns = [
    path("hubs", views.HubListView.as_view()),
    path("hubs/<uuid:hub_id>", views.HubDetailView.as_view()),
    path("locations", views.LocationListView.as_view()),
]
