from rest_framework import serializers


class ReaderSerializer(serializers.Serializer):
    """The name and avatar of a `Profile`."""

    id = serializers.UUIDField(source="user_id")
    display_name = serializers.CharField()
    avatar_media_id = serializers.UUIDField(allow_null=True)
