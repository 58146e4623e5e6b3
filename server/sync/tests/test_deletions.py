from library.models import AlertOverride, Annotation, Milestone, Plan, ProgressLog, UserBook
from sync.tests.devices import build_annotation, build_book, build_family, build_log


def test_deleting_a_book_erases_it_and_its_descendants(phone):
    book = build_book()
    phone.push_all(build_family(book))

    phone.delete("book", book)

    models = [UserBook, Plan, Milestone, ProgressLog, Annotation, AlertOverride]
    assert [model.objects.count() for model in models] == [0] * len(models)


def test_pull_names_a_deleted_book_and_its_annotations(phone, tablet, book):
    annotation = build_annotation(book)
    phone.push("annotation", annotation)
    cursor = tablet.pull()["cursor"]

    phone.delete("book", book)

    deletions = {(item["type"], item["id"]) for item in tablet.pull(cursor)["deletions"]}
    assert deletions == {("book", book["id"]), ("annotation", annotation["id"])}


def test_deleting_an_annotation_keeps_its_book(phone, book):
    annotation = build_annotation(book)
    phone.push("annotation", annotation)

    phone.delete("annotation", annotation)

    assert (UserBook.objects.count(), Annotation.objects.count()) == (1, 0)


def test_deletion_can_be_repeated(phone, book):
    phone.delete("book", book)

    assert phone.delete("book", book) == []
    assert len(phone.pull()["deletions"]) == 1


def test_creation_that_arrives_after_its_deletion_is_rejected(phone):
    book = build_book()
    phone.delete("book", book)

    (rejection,) = phone.push("book", book)

    assert rejection["code"] == "deleted"
    assert not UserBook.objects.exists()


def test_push_under_a_deleted_book_sends_the_tombstone_again(phone, tablet, book):
    phone.delete("book", book)
    cursor = tablet.pull()["cursor"]

    (rejection,) = tablet.push("log", build_log(book))

    assert rejection["code"] == "deleted"
    assert tablet.pull(cursor)["deletions"] == [{"type": "book", "id": book["id"]}]
