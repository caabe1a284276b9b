from django.urls import path

from siteway.trip_suggestions import views

urlpatterns = [
    path("suggestion-runs", views.SuggestionRunListView.as_view()),
    path("suggestion-runs/<uuid:run_id>", views.SuggestionRunDetailView.as_view()),
    path("suggestion-runs/<uuid:run_id>/trips", views.SuggestionRunTripsView.as_view()),
]
