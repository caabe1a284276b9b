from django.urls import path

from siteway.fleet import views

urlpatterns = [
    path("vehicles", views.VehicleListView.as_view()),
    path("vehicles/<uuid:vehicle_id>", views.VehicleDetailView.as_view()),
    path("availability/vehicles", views.VehicleAvailabilityView.as_view()),
    path("availability/drivers", views.DriverAvailabilityView.as_view()),
]
