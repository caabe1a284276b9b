from django.urls import path

from siteway.trips.views import driving, live, planning, requests

urlpatterns = [
    path("requests", requests.RequestListView.as_view()),
    path("requests/open", requests.OpenRequestsView.as_view()),
    path("requests/<uuid:request_id>", requests.RequestDetailView.as_view()),
    path("requests/<uuid:request_id>/cancel", requests.RequestCancelView.as_view()),
    path("drivers/<uuid:driver_id>/score", planning.DriverScoreView.as_view()),
    path("trips", planning.TripListView.as_view()),
    path("trips/proposal", planning.TripProposalView.as_view()),
    path("trips/board", planning.LiveBoardView.as_view()),
    path("trips/today", driving.TodayTripsView.as_view()),
    path("trips/scores", driving.ScoredTripListView.as_view()),
    path("trips/scores/summary", driving.ScoreSummaryView.as_view()),
    path("trips/<uuid:trip_id>", planning.TripDetailView.as_view()),
    path("trips/<uuid:trip_id>/reassign", planning.TripReassignView.as_view()),
    path("trips/<uuid:trip_id>/cancel", planning.TripCancelView.as_view()),
    path("trips/<uuid:trip_id>/start", driving.TripStartView.as_view()),
    path("trips/<uuid:trip_id>/stops/<int:sequence>/arrive", driving.StopArrivalView.as_view()),
    path("trips/<uuid:trip_id>/passengers/<uuid:request_id>/outcome", driving.PassengerOutcomeView.as_view()),
    path("trips/<uuid:trip_id>/close", driving.TripCloseView.as_view()),
    path("trips/<uuid:trip_id>/positions", live.PositionUploadView.as_view()),
    path("trips/<uuid:trip_id>/live", live.LiveStateView.as_view()),
]
