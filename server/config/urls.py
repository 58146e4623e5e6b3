from django.contrib import admin
from django.urls import include, path, re_path

from accounts import urls as accounts
from catalog import urls as catalog
from clubs import urls as clubs
from core import error_views
from core.views import HealthView
from moderation import urls as moderation
from polls import urls as polls
from reviews import urls as reviews
from sharing import urls as sharing
from social import urls as social
from sync import urls as sync
from uploads import urls as uploads

api_urlpatterns = [
    path("health", HealthView.as_view()),
    *accounts.api_urlpatterns,
    *catalog.api_urlpatterns,
    *clubs.api_urlpatterns,
    *moderation.api_urlpatterns,
    *polls.api_urlpatterns,
    *reviews.api_urlpatterns,
    *sharing.api_urlpatterns,
    *social.api_urlpatterns,
    *sync.api_urlpatterns,
    *uploads.api_urlpatterns,
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    re_path(r"^api/", error_views.refuse_unknown_route),
    path("admin/", admin.site.urls),
    *accounts.page_urlpatterns,
    *clubs.page_urlpatterns,
    *polls.page_urlpatterns,
    *sharing.page_urlpatterns,
]

handler400 = error_views.handle_bad_request
handler500 = error_views.handle_server_error
