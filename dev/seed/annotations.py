"""The demo account's annotations. Every quote is in the public domain."""

from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from library.models import Annotation, UserBook

# Title, type, page, whether it is a favourite, and text. Newest first.
ANNOTATIONS = [
    (
        "Middlemarch",
        "quote",
        194,
        True,
        "If we had a keen vision and feeling of all ordinary human life, it would be like hearing "
        "the grass grow and the squirrel\u2019s heart beat, and we should die of that roar which "
        "lies on the other side of silence.",
    ),
    (
        "Jane Eyre",
        "theory",
        148,
        False,
        "Grace Poole cannot be the one laughing. Nobody would keep her on after the fire.",
    ),
    (
        "Middlemarch",
        "question",
        372,
        False,
        "Does Casaubon already know that he will never finish his book?",
    ),
    (
        "Middlemarch",
        "quote",
        None,
        True,
        "What do we live for, if it is not to make life less difficult to each other?",
    ),
    (
        "Middlemarch",
        "note",
        141,
        False,
        "Lydgate and Dorothea want the same thing, useful work, and each marries its obstacle.",
    ),
    (
        "Jane Eyre",
        "quote",
        None,
        True,
        "I am no bird; and no net ensnares me: I am a free human being with an independent will.",
    ),
    (
        "Walden",
        "quote",
        88,
        True,
        "I went to the woods because I wished to live deliberately, to front only the essential "
        "facts of life.",
    ),
    ("Walden", "quote", 89, False, "Our life is frittered away by detail. Simplify, simplify."),
    (
        "Walden",
        "note",
        101,
        False,
        "The chapter on reading is the one to come back to. He wants books read as slowly as they "
        "were written.",
    ),
    ("Moby-Dick", "quote", 61, False, "It is not down in any map; true places never are."),
    ("Dracula", "quote", 132, False, "We learn from failure, not from success!"),
]


def seed_annotations(demo_user: User) -> None:
    books = {book.title: book for book in UserBook.objects.filter(user=demo_user)}
    Annotation.objects.bulk_create(
        Annotation(
            user=demo_user,
            book=books[title],
            type=annotation_type,
            page=page,
            is_favorite=is_favorite,
            text=text,
            created_at=timezone.now() - timedelta(days=index + 2),
        )
        for index, (title, annotation_type, page, is_favorite, text) in enumerate(ANNOTATIONS)
    )
