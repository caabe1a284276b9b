from django.urls import path

from siteway.imports import views

urlpatterns = [
    path("imports", views.ImportJobListView.as_view()),
    path("imports/guide", views.ImportGuideView.as_view()),
    path("imports/template", views.ImportTemplateView.as_view()),
    path("imports/<uuid:job_id>", views.ImportJobDetailView.as_view()),
    path("imports/<uuid:job_id>/rows", views.ImportRowListView.as_view()),
    path("imports/<uuid:job_id>/confirm", views.ImportConfirmationView.as_view()),
]
