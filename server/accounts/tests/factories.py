import factory

from accounts.models import Profile, User


class UserFactory(factory.django.DjangoModelFactory):
    """Creates a user; every argument but `email` is a field of the profile."""

    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"reader{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Reader {index}")

    @classmethod
    def _create(cls, model_class, email, **profile_fields):
        user = User.objects.create_user(email)
        Profile.objects.filter(user=user).update(**profile_fields)
        return User.objects.get(id=user.id)
