import factory

from accounts.tests.factories import UserFactory
from catalog.tests.factories import CatalogBookFactory
from reviews.models import Review


class ReviewFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Review

    user = factory.SubFactory(UserFactory)
    catalog_book = factory.SubFactory(CatalogBookFactory)
    rating = 4
    body = "Worth the time."
