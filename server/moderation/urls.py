from django.urls import path

from moderation.views import ReportsView

api_urlpatterns = [path("reports", ReportsView.as_view())]
