import datetime

import factory

from accounts.tests.factories import UserFactory
from catalog.tests.factories import CatalogBookFactory
from library.models import Annotation, ProgressLog, UserBook


class UserBookFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UserBook

    user = factory.SubFactory(UserFactory)
    catalog_book = factory.SubFactory(CatalogBookFactory)
    title = factory.Sequence(lambda index: f"Book {index}")
    authors = factory.LazyFunction(lambda: ["Ada Writer"])
    page_count = 300
    total = 300


class AnnotationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Annotation

    book = factory.SubFactory(UserBookFactory)
    user = factory.SelfAttribute("book.user")
    type = Annotation.Type.QUOTE
    text = "A sentence worth keeping."


class ProgressLogFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ProgressLog

    book = factory.SubFactory(UserBookFactory)
    user = factory.SelfAttribute("book.user")
    value = 30
    total = 300
    date = datetime.date(2026, 3, 2)
