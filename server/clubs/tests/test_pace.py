import pytest

from clubs.schedule import opt_in
from clubs.services import end_membership
from clubs.tests.factories import ClubMemberFactory, ClubReadFactory, follow_read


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


class TestFormerMember:
    @pytest.fixture
    def follower(self, read):
        return add_readers(read, 10, 30, 70, 90)[0].member

    def test_figures_are_hidden_when_two_members_remain(self, read, follower, get_pace):
        other_member = read.opt_ins.exclude(member=follower).first().member

        for member in (follower, other_member):
            end_membership(member.club_id, member.user_id, is_banned=False)

        assert get_pace()["figures"] is None

    def test_removal_does_not_reveal_the_opt_in(self, follower, club_admin_client, get_pace):
        expected = get_pace()

        club_admin_client.delete(f"/api/v1/clubs/{follower.club_id}/members/{follower.user_id}")

        assert get_pace() == expected

    def test_account_deletion_does_not_reveal_the_opt_in(self, follower, create_client, get_pace):
        expected = get_pace()

        create_client(follower.user).delete("/api/v1/account")

        assert get_pace() == expected

    def test_later_progress_is_not_counted(self, follower, get_pace):
        end_membership(follower.club_id, follower.user_id, is_banned=False)

        follower.user.userbook_set.update(current=100)

        assert get_pace()["figures"]["median"] == 50

    def test_following_again_counts_once(self, read, follower, get_pace):
        end_membership(follower.club_id, follower.user_id, is_banned=False)
        member = ClubMemberFactory(club=read.club, user=follower.user)

        opt_in(member, read.id, follower.user.userbook_set.get().id)

        assert get_pace()["figures"]["readerCount"] == 4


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

    with django_assert_num_queries(5):
        get_pace()
