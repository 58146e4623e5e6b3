from django.db import OperationalError, connection


def refuse_query(*_):
    raise OperationalError("connection refused")


def test_page_asks_to_try_again_while_the_database_is_unavailable(client, db):
    with connection.execute_wrapper(refuse_query):
        response = client.get("/club/slow-classics")

    assert response.status_code == 503
    assert "try again" in response.text
