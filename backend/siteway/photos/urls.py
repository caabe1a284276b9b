from django.urls import path

from siteway.photos import views

urlpatterns = [path("photos", views.PhotoUploadView.as_view())]
