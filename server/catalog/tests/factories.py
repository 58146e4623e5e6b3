import factory

from catalog.models import CatalogBook


class CatalogBookFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CatalogBook

    title = factory.Sequence(lambda index: f"Catalog Book {index}")
    authors = factory.LazyFunction(lambda: ["Ada Writer"])
    page_count = 300
    is_listed = True
