def test_health_answers_ok_while_the_database_is_reachable(client):
    assert client.get("/health").json() == {"status": "ok"}
