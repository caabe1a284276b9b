from django.urls import path

from siteway.fleet import views
from siteway.fleet.administration import views as administration_views

urlpatterns = [
    path("vehicles", views.VehicleListView.as_view()),
    path("vehicles/<uuid:vehicle_id>", views.VehicleDetailView.as_view()),
    path("vehicles/<uuid:vehicle_id>/planned-work", administration_views.VehiclePlannedWorkView.as_view()),
    path("users/<uuid:user_id>", administration_views.UserDetailView.as_view()),
    path("users/<uuid:user_id>/planned-work", administration_views.DriverPlannedWorkView.as_view()),
    path("locations/<uuid:location_id>", administration_views.LocationDetailView.as_view()),
    path("locations/<uuid:location_id>/planned-work", administration_views.LocationPlannedWorkView.as_view()),
    path("setup/summary", administration_views.SetupSummaryView.as_view()),
    path("availability/vehicles", views.VehicleAvailabilityView.as_view()),
    path("availability/drivers", views.DriverAvailabilityView.as_view()),
]
