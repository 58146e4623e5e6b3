"""Other readers, with follows, a feed and reviews, dated relative to now."""

from datetime import datetime, timedelta

from dev.seed.library import assign_versions, create_book
from django.utils import timezone

from accounts.models import Profile, User
from catalog.models import CatalogBook
from core.tokens import create_share_token
from library.models import UserBook
from reviews.models import Review
from social.feed import record_review
from social.models import FeedEvent, Follow

PRIYA = "Priya Raman"
TOMAS = "Tomás Ferreira"
AMARA = "Amara Okafor"
JONAH = "Jonah Whitlock"
MEI = "Mei Tanaka"
ELSE = "Else Lindqvist"
DAVID = "David Osei"
NOOR = "Noor Haddad"

EMAIL_NAMES = {
    PRIYA: "priya.raman",
    TOMAS: "tomas.ferreira",
    AMARA: "amara.okafor",
    JONAH: "jonah.whitlock",
    MEI: "mei.tanaka",
    ELSE: "else.lindqvist",
    DAVID: "david.osei",
    NOOR: "noor.haddad",
}
PRIVATE_READERS = {MEI, NOOR}
FOLLOWEES = [PRIYA, TOMAS, AMARA, MEI]
FOLLOWERS = [PRIYA, AMARA, JONAH]
REQUESTER = NOOR

# Reader, title, page, hours since the event.
CURRENT_READS = [
    (PRIYA, "Anna Karenina", 512, 1),
    (TOMAS, "The Count of Monte Cristo", 0, 7),
    (MEI, "Kokoro", 164, 26),
    (AMARA, "North and South", 188, 50),
    (PRIYA, "Leaves of Grass", 41, 75),
    (JONAH, "Moby-Dick", 402, 30),
    (ELSE, "Mrs Dalloway", 88, 12),
    (DAVID, "Crime and Punishment", 240, 40),
]
# Reader, title, hours since the event.
FINISHED_READS = [(AMARA, "Passing", 20), (TOMAS, "Treasure Island", 98)]
# Reader, title, rating, days since the review, text.
REVIEWS = [
    (AMARA, "Middlemarch", 5, 0.15, "I came for Dorothea and stayed for the whole town. Nobody is "
     "let off, and nobody is left unloved."),
    (PRIYA, "Middlemarch", 5, 19, "Thirty pages a day was exactly right. The last paragraph is "
     "worth all eight hundred before it."),
    (TOMAS, "Middlemarch", 4, 41, "Slow until the will is read, and then I couldn't put it down."),
    (MEI, "Middlemarch", 5, 77, "Mary Garth deserves a novel of her own."),
    (JONAH, "Middlemarch", 3, 130, "Brilliant on marriage, long on hospital committees."),
    (ELSE, "Middlemarch", 4, 160, ""),
    (DAVID, "Middlemarch", 5, 210, "The wisest book I know."),
    (PRIYA, "Jane Eyre", 5, 2.5, "Angrier and funnier than I remembered from school."),
    (ELSE, "Jane Eyre", 4, 33, "Thornfield is perfect. I could do with less of St John."),
    (TOMAS, "Dracula", 4, 60, "The first four chapters are the best ghost story I have read."),
    (JONAH, "Dracula", 3, 85, "So many train timetables."),
    (AMARA, "Persuasion", 5, 48, "That letter. I read it three times before turning the page."),
    (PRIYA, "Persuasion", 4, 110, "Quiet, autumnal and over too soon."),
    (DAVID, "A Room with a View", 4, 25, "Sunlight in book form."),
    (PRIYA, "Frankenstein", 4, 150, "Far sadder than any film of it."),
    (JONAH, "Don Quixote", 5, 70, "Part two is even better than part one."),
    (ELSE, "The Moonstone", 4, 95, "Every narrator is unreliable in a different, delightful way."),
]  # fmt: skip
WANT_TITLES = {PRIYA: ["Walden", "My Ántonia", "The Odyssey"], TOMAS: ["Les Misérables"]}


def get_past_instant(hour_count: float) -> datetime:
    return timezone.now() - timedelta(hours=hour_count)


def create_reader(name: str) -> User:
    reader = User.objects.create_user(f"{EMAIL_NAMES[name]}@pacemark.test", name)
    Profile.objects.filter(user=reader).update(
        is_public=name not in PRIVATE_READERS,
        default_visibility="public",
        share_token=create_share_token(),
    )
    return reader


def create_event(book: UserBook, kind: str, instant: datetime) -> None:
    FeedEvent.objects.create(
        actor=book.user,
        book=book,
        kind=kind,
        date=instant.date(),
        total=book.total,
        current=book.current,
        created_at=instant,
    )


def create_finished_book(reader: User, title: str, instant: datetime) -> UserBook:
    return create_book(
        reader,
        title,
        visibility="public",
        status="finished",
        current=CatalogBook.objects.get(title=title).page_count,
        finished_at=instant.date(),
        created_at=instant,
    )


def seed_reading(readers: dict[str, User]) -> None:
    for name, title, page, hour_count in CURRENT_READS:
        book = create_book(
            readers[name], title, visibility="public", status="reading", current=page
        )
        create_event(book, "progress" if page else "started", get_past_instant(hour_count))
    for name, title, hour_count in FINISHED_READS:
        instant = get_past_instant(hour_count)
        create_event(create_finished_book(readers[name], title, instant), "finished", instant)
    for name, titles in WANT_TITLES.items():
        for title in titles:
            create_book(readers[name], title, visibility="public")


def seed_reviews(readers: dict[str, User]) -> None:
    for name, title, rating, day_count, body in REVIEWS:
        instant = get_past_instant(day_count * 24)
        book = create_finished_book(readers[name], title, instant)
        review = Review.objects.create(
            user=book.user,
            catalog_book=book.catalog_book,
            rating=rating,
            body=body,
            created_at=instant,
        )
        record_review(review)


def seed_follows(demo_user: User, readers: dict[str, User]) -> None:
    pairs = [(demo_user, readers[name]) for name in FOLLOWEES]
    pairs += [(readers[name], demo_user) for name in FOLLOWERS]
    pairs += [(readers[name], readers[PRIYA]) for name in (TOMAS, AMARA, MEI, ELSE, DAVID)]
    pairs += [(readers[PRIYA], readers[name]) for name in (AMARA, ELSE)]
    for follower, followee in pairs:
        Follow.objects.create(follower=follower, followee=followee, is_accepted=True)
    Follow.objects.create(follower=readers[REQUESTER], followee=demo_user)


def share_demo_books(demo_user: User) -> None:
    Profile.objects.filter(user=demo_user).update(share_token=create_share_token())
    books = UserBook.objects.filter(user=demo_user)
    books.filter(title__in=["Jane Eyre", "Walden", "Dracula"]).update(visibility="followers")
    books.filter(title="Jane Eyre").update(share_token=create_share_token())
    books.filter(title="Walden").update(rating=4, review="Best read slowly, a chapter a morning.")


def seed_social(demo_user: User) -> None:
    readers = {name: create_reader(name) for name in EMAIL_NAMES}
    seed_reading(readers)
    seed_reviews(readers)
    seed_follows(demo_user, readers)
    share_demo_books(demo_user)
    for reader in readers.values():
        assign_versions(reader)
