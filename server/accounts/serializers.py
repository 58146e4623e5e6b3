from rest_framework import serializers

from accounts.models import Profile

MAX_EMAIL_LENGTH = 254


class EmailAddressSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)


class MagicLinkTokenSerializer(serializers.Serializer):
    token = serializers.CharField()


class MagicLinkSerializer(serializers.Serializer):
    email = serializers.EmailField()
    is_redeemable = serializers.BooleanField()


class GoogleSignInSerializer(serializers.Serializer):
    id_token = serializers.CharField()


class AppleSignInSerializer(serializers.Serializer):
    id_token = serializers.CharField()
    nonce = serializers.CharField()
    authorization_code = serializers.CharField()
    name = serializers.CharField(
        allow_blank=True, help_text="Apple reveals it only on the first authorization."
    )


class CredentialsSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    email = serializers.EmailField(allow_null=True)
    token = serializers.CharField()


class OwnProfileSerializer(serializers.ModelSerializer):
    user_id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(source="user.email", allow_null=True, read_only=True)

    class Meta:
        model = Profile
        read_only_fields = ("display_name", "avatar_media_id", "is_public", "created_at")
        fields = ("user_id", "email", *read_only_fields)
