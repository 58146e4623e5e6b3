import pytest

from clubs.tests.factories import ClubReadFactory, follow_read


@pytest.fixture
def read(club):
    return ClubReadFactory(club=club)


@pytest.fixture
def get_pace(read, club_admin_client):
    path = f"/api/v1/clubs/{read.club_id}/reads/{read.id}/pace"
    return lambda: club_admin_client.get(path).json()


def add_readers(read, *percents):
    return [follow_read(read, total=100, current=percent) for percent in percents]


def test_acceptance_check_9_two_opted_in_members_give_no_figures(read, get_pace):
    add_readers(read, 10, 50)

    assert get_pace() == {"figures": None}


def test_figures_are_the_count_and_quartiles_rounded_to_ten(read, get_pace):
    add_readers(read, 3, 24, 45, 77, 99)

    assert get_pace() == {
        "figures": {"readerCount": 5, "lowerQuartile": 20, "median": 50, "upperQuartile": 80}
    }


def test_threshold_applies_to_each_read(club, read, get_pace):
    add_readers(read, 10, 20)
    add_readers(ClubReadFactory(club=club), 10, 20, 30)

    assert get_pace()["figures"] is None


def test_deleted_copy_leaves_the_figures(read, get_pace):
    add_readers(read, 10, 20, 30)[0].user_book.delete()

    assert get_pace()["figures"] is None


@pytest.mark.parametrize(
    ("book_fields", "expected_median"),
    [
        ({"unit": "chapters", "total": 20, "current": 8}, 40),
        ({"total": None}, 0),
        ({"status": "finished", "current": 0}, 100),
        ({"status": "finished", "is_abandoned": True, "total": 300, "current": 90}, 30),
    ],
)
def test_progress_is_a_percentage_of_each_copy(read, get_pace, book_fields, expected_median):
    add_readers(read, 0, 100)
    follow_read(read, **book_fields)

    assert get_pace()["figures"]["median"] == expected_median


def test_pace_takes_a_constant_number_of_queries(read, get_pace, django_assert_num_queries):
    add_readers(read, *range(10))

    with django_assert_num_queries(4):
        get_pace()
