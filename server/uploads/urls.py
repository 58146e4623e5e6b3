from django.urls import path

from uploads.views import UploadView

api_urlpatterns = [path("uploads/<uuid:id>", UploadView.as_view())]
