import uuid

import factory

from accounts.tests.factories import UserFactory
from uploads.models import Upload


class UploadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Upload

    id = factory.LazyFunction(uuid.uuid4)
    owner = factory.SubFactory(UserFactory)
    purpose = Upload.Purpose.COVER
    file = factory.django.ImageField(filename="image.jpg", width=8, height=8)
    content_type = "image/jpeg"
