"""The demo account's clubs and polls, dated relative to today."""

from datetime import timedelta

from dev.seed.library import create_book, get_date, get_instant

from accounts.models import User
from catalog.models import CatalogBook
from clubs.models import Club, ClubMember, ClubRead, Role
from core.tokens import create_share_token
from library.models import UserBook
from polls.models import Poll, PollOption

# Each member's page in Middlemarch, or None for one who does not follow it.
PAGES_BY_MEMBER_NAME = {
    "Imogen Clarke": 760,
    "Tomasz Nowak": 640,
    "Adaeze Okafor": 590,
    "Felix Brandt": 470,
    "Mei Lin": 350,
    "Rafael Duarte": 280,
    "Hannah Weiss": 240,
    "Omar Haddad": 90,
    "Clara Bellamy": None,
    "Jun Watanabe": None,
    "Niamh Doyle": None,
}


def create_member_user(name: str) -> User:
    return User.objects.create_user(f"{name.lower().replace(' ', '.')}@pacemark.test", name)


def create_club(users: list[User], admin_count: int, **fields: object) -> Club:
    club = Club.objects.create(created_by=users[0], **fields)
    for index, user in enumerate(users):
        role = Role.ADMIN if index < admin_count else Role.MEMBER
        club.members.create(user=user, role=role, joined_at=get_instant(-300 + index * 24))
    return club


def create_read(club: Club, title: str, start_offset: int, end_offset: int) -> ClubRead:
    return club.reads.create(
        catalog_book=CatalogBook.objects.get(title=title),
        start_date=get_date(start_offset),
        end_date=get_date(end_offset),
    )


def follow_read(read: ClubRead, book: UserBook) -> None:
    member = ClubMember.objects.get(club=read.club, user=book.user)
    read.opt_ins.create(member=member, user_book=book, acknowledged_end_date=read.end_date)


def create_event(club: Club, title: str, day_offset: int, hour: int) -> None:
    club.events.create(title=title, starts_at=get_instant(day_offset) + timedelta(hours=hour))


def create_poll(
    owner: User,
    club: Club | None,
    question: str,
    close_offset: int,
    voters_by_label: dict[str, list[User]],
) -> None:
    """A label that is a title in the catalog becomes a book option."""
    poll = Poll.objects.create(
        owner=owner,
        club=club,
        question=question,
        created_at=get_instant(close_offset - 7),
        closes_at=get_instant(close_offset) + timedelta(hours=20),
        share_token=create_share_token() if close_offset > 0 else None,
    )
    for index, (label, voters) in enumerate(voters_by_label.items()):
        book = CatalogBook.objects.filter(title=label).first()
        kind = PollOption.Kind.BOOK if book else PollOption.Kind.TEXT
        option = poll.options.create(index=index, kind=kind, label=label, catalog_book=book)
        for voter in voters:
            poll.votes.create(option=option, user=voter)


def seed_slow_classics(users: list[User]) -> None:
    demo_user = users[0]
    club = create_club(
        users,
        admin_count=2,
        name="Slow Classics",
        slug="slow-classics",
        description="One big old book at a time, with no hurry and no homework.",
        is_public=True,
        invite_token=create_share_token(),
    )
    create_read(club, "Persuasion", -75, -50)
    create_read(club, "Dracula", -48, -20)
    create_read(club, "North and South", 15, 42)
    current_read = create_read(club, "Middlemarch", -12, 13)
    follow_read(current_read, UserBook.objects.get(user=demo_user, title="Middlemarch"))
    for user, page in zip(users[1:], PAGES_BY_MEMBER_NAME.values(), strict=True):
        if page is not None:
            book = create_book(user, "Middlemarch", status="reading", current=page)
            follow_read(current_read, book)

    create_event(club, "Dracula by candlelight", -19, hour=19)
    create_event(club, "Halfway chat: Books I to IV", 3, hour=19)
    create_event(club, "Middlemarch finale supper", 14, hour=18)

    next_books = {"Don Quixote": users[:6], "The Odyssey": users[6:9], "Walden": users[9:11]}
    create_poll(demo_user, club, "What do we read next?", 6, next_books)
    evenings = {"Thursday": users[6:8], "Friday": users[:6], "Sunday": users[8:9]}
    create_poll(demo_user, club, "Which evening suits you?", -5, evenings)
    short_books = {"Mrs Dalloway": users[2:9], "Passing": users[:2], "Kokoro": users[9:]}
    create_poll(demo_user, club, "A short one between the big ones?", -9, short_books)


def seed_lunch_club(admin: User, members: list[User]) -> None:
    club = create_club(
        [admin, *members],
        admin_count=1,
        name="Lunch Break Mysteries",
        slug="lunch-break-mysteries",
        description="A chapter with your sandwich. No spoilers before Friday.",
    )
    create_read(club, "The Moonstone", -2, 33)
    venues = {"The park": members[1:3], "The café on the corner": [admin]}
    create_poll(admin, club, "Where do we meet?", 4, venues)


def seed_clubs(demo_user: User) -> None:
    users = [demo_user, *map(create_member_user, PAGES_BY_MEMBER_NAME)]
    seed_lunch_club(users[3], [demo_user, *users[4:7]])
    seed_slow_classics(users)
    holiday_books = {"Anna Karenina": users[1:3], "The Count of Monte Cristo": users[3:6]}
    create_poll(demo_user, None, "Which one do I take on holiday?", 2, holiday_books)
