from django.urls import path

from siteway.core.health import HealthView

urlpatterns = [path("health", HealthView.as_view())]
