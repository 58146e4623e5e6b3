from rest_framework import serializers

from social.serializers import BookTitleSerializer


class ShareTokenSerializer(serializers.Serializer):
    token = serializers.CharField()


class CardImageSerializer(serializers.Serializer):
    image_media_id = serializers.UUIDField()


class ActiveLinkSerializer(ShareTokenSerializer):
    kind = serializers.ChoiceField(choices=["profile", "book", "card"])
    target_id = serializers.UUIDField(help_text="The id of the user, book or annotation.")
    title = serializers.CharField()


class SharedCardSerializer(serializers.Serializer):
    book = BookTitleSerializer(source="annotation.book")
    image_media_id = serializers.UUIDField(source="image_id")
