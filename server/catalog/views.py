from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from catalog.search import search_catalog
from catalog.serializers import CatalogQuerySerializer, CatalogSearchResultSerializer
from core.requests import validate_input


class CatalogSearchView(APIView):
    @extend_schema(
        parameters=[CatalogQuerySerializer], responses=CatalogSearchResultSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List the entries that best match a title, an author or an ISBN."""
        query = validate_input(CatalogQuerySerializer, request.query_params)["query"]
        return Response(CatalogSearchResultSerializer(search_catalog(query), many=True).data)
