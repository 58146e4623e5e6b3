from rest_framework import serializers

from catalog.models import CatalogBook


class CatalogBookSerializer(serializers.ModelSerializer):
    class Meta:
        model = CatalogBook
        fields = read_only_fields = (
            "id",
            "title",
            "authors",
            "isbn",
            "page_count",
            "chapter_count",
            "genre",
            "cover_media_id",
        )
