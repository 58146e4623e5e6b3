from django.urls import path

from catalog.views import CatalogSearchView

api_urlpatterns = [path("catalog", CatalogSearchView.as_view())]
