from django.urls import include, path

APP_NAMES = [
    "core",
    "locations",
    "accounts",
    "notifications",
    "photos",
    "fleet",
    "commute_requests",
    "trips",
    "journeys",
    "inspections",
    "analytics",
    "trip_suggestions",
    "imports",
]

urlpatterns = [path("api/v1/", include(f"siteway.{app_name}.urls")) for app_name in APP_NAMES]

handler400 = "siteway.core.exception_handler.handle_bad_request"
handler404 = "siteway.core.exception_handler.handle_unknown_path"
handler500 = "siteway.core.exception_handler.handle_server_error"
