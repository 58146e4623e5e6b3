"""The demo account's books, plans and logs, dated relative to today."""

import math
import random
from datetime import UTC, date, datetime, time, timedelta

from dev.seed.catalog import BOOKS

from accounts.models import Profile, User
from catalog.models import CatalogBook
from library.models import Annotation, Milestone, Plan, ProgressLog, UserBook
from sync.versions import allocate_versions

WANT_TITLES = [title for title, *_ in BOOKS[9:17]] + ["The Picture of Dorian Gray", "Don Quixote"]
FINISHED_TITLES = ["Walden", "Dracula"] + [title for title, *_ in BOOKS[17:30]]


def get_date(day_offset: int) -> date:
    return date.today() + timedelta(days=day_offset)


def get_instant(day_offset: int) -> datetime:
    return datetime.combine(get_date(day_offset), time(), UTC)


def create_book(user: User, title: str, **fields: object) -> UserBook:
    entry = CatalogBook.objects.get(title=title)
    defaults = {"created_at": get_instant(-400), "total": entry.page_count}
    return UserBook.objects.create(
        user=user,
        catalog_book=entry,
        origin=UserBook.Origin.CATALOG,
        title=title,
        authors=entry.authors,
        page_count=entry.page_count,
        genre=entry.genre,
        **defaults | fields,
    )


def log_progress(book: UserBook, values_by_offset: dict[int, int]) -> None:
    ProgressLog.objects.bulk_create(
        ProgressLog(
            user=book.user,
            book=book,
            value=value,
            total=book.total,
            date=get_date(offset),
            logged_at=get_instant(offset),
        )
        for offset, value in values_by_offset.items()
    )
    book.current = max(values_by_offset.values())
    book.started_at = get_date(min(values_by_offset))
    book.save()


def spread_pages(offsets: list[int], last_page: int, generator: random.Random) -> dict[int, int]:
    """Return rising page numbers, one per offset, that end at `last_page`."""
    weights = [generator.uniform(0.5, 1.5) for _ in offsets]
    return {
        offset: round(last_page * sum(weights[: index + 1]) / sum(weights))
        for index, offset in enumerate(offsets)
    }


def create_plan(book: UserBook, first_offset: int, last_offset: int, days_off: list[int]) -> None:
    offsets = [offset for offset in range(first_offset, last_offset + 1) if offset not in days_off]
    total = book.total or 0
    daily_pages = math.ceil(total / len(offsets))
    plan = Plan.objects.create(
        user=book.user,
        book=book,
        mode="endDate",
        unit=book.unit,
        total=total,
        start_date=get_date(first_offset),
        start_value=0,
        end_date=get_date(last_offset),
        distribution="fixed",
        excluded_weekdays=[],
        excluded_dates=[get_date(offset) for offset in days_off],
        created_at=get_instant(first_offset - 1),
    )
    Milestone.objects.bulk_create(
        Milestone(plan=plan, date=get_date(offset), target_value=min(total, count * daily_pages))
        for count, offset in enumerate(offsets, start=1)
    )


def seed_current_reads(user: User, generator: random.Random) -> None:
    on_track = create_book(
        user,
        "Middlemarch",
        status="reading",
        tags=["book club", "victorian"],
        notes="Keep a list of the Vincys and the Garths; it pays off in the second half.",
        custom_fields={"Edition": "Clothbound", "Recommended by": "Priya"},
    )
    create_plan(on_track, -12, 13, days_off=[5, 6, 12, -4])
    log_progress(on_track, spread_pages([*range(-12, -4), -3, -2, -1], 448, generator))

    done_today = create_book(user, "A Room with a View", status="reading")
    create_plan(done_today, -4, 4, days_off=[])
    log_progress(done_today, {-4: 22, -3: 51, -2: 78, -1: 100, 0: 125})

    behind = create_book(user, "Jane Eyre", status="reading")
    create_plan(behind, -9, 11, days_off=[5, 6, -2])
    log_progress(behind, spread_pages([-9, -8, -7, -5, -4, -1], 160, generator))

    unplanned = create_book(user, "Moby-Dick", status="reading")
    log_progress(unplanned, {-20: 24, -17: 52, -15: 83})

    paused = create_book(user, "The Odyssey", status="reading", is_paused=True)
    log_progress(paused, {-70: 30, -68: 74, -61: 118})


def seed_finished_reads(user: User, generator: random.Random) -> None:
    for index, title in enumerate(FINISHED_TITLES):
        last_offset = -6 - index * 23
        book = create_book(
            user,
            title,
            status="finished",
            finished_at=get_date(last_offset),
            rating=generator.choice([3, 4, 4, 4.5, 5, 5]),
        )
        offsets = sorted(generator.sample(range(last_offset - 21, last_offset), 13))
        log_progress(book, spread_pages([*offsets, last_offset], book.total or 0, generator))

    abandoned = create_book(
        user, "Ulysses", status="finished", is_abandoned=True, finished_at=get_date(-150)
    )
    log_progress(abandoned, {-158: 21, -155: 48, -150: 60})


def seed_library(demo_user: User) -> None:
    generator = random.Random(1871)
    Profile.objects.filter(user=demo_user).update(
        yearly_goal=20, reminder_time=time(19), quote_time=time(8)
    )
    seed_current_reads(demo_user, generator)
    seed_finished_reads(demo_user, generator)
    for index, title in enumerate(WANT_TITLES):
        create_book(demo_user, title, created_at=get_instant(-3 - index * 9))


def assign_versions(demo_user: User) -> None:
    """Give every seeded record a version, so that a device pulls it."""
    for model in (Profile, UserBook, Plan, ProgressLog, Annotation):
        rows = list(model.objects.filter(user=demo_user))
        for version, row in enumerate(rows, start=allocate_versions(demo_user, len(rows))):
            row.version = version
        model.objects.bulk_update(rows, ["version"])
