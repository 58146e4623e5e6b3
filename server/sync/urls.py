from django.urls import path

from sync.views import PullView, PushView

api_urlpatterns = [
    path("sync/push", PushView.as_view()),
    path("sync/pull", PullView.as_view()),
]
