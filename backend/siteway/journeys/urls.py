from django.urls import path

from siteway.journeys.views import events, journeys

urlpatterns = [
    path("journeys", journeys.JourneyListView.as_view()),
    path("journeys/counts", journeys.JourneyCountsView.as_view()),
    path("journeys/assigned", journeys.AssignedJourneyListView.as_view()),
    path("journeys/<uuid:journey_id>", journeys.JourneyDetailView.as_view()),
    path("journeys/<uuid:journey_id>/send", journeys.JourneySendView.as_view()),
    path("journeys/<uuid:journey_id>/reassign", journeys.JourneyReassignView.as_view()),
    path("journeys/<uuid:journey_id>/cancel", journeys.JourneyCancelView.as_view()),
    path("journeys/<uuid:journey_id>/review", journeys.JourneyReviewView.as_view()),
    path("segments/<uuid:segment_id>/events", events.SegmentEventView.as_view()),
    path("segments/<uuid:segment_id>/corrections", events.SegmentCorrectionView.as_view()),
    path("segment-events/<uuid:event_id>/photo", events.SegmentEventPhotoView.as_view(), name="segment-event-photo"),
]
