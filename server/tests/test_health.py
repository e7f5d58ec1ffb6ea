from sqlmodel import create_engine

from app.db.engine import get_database_url


def test_health_is_ok_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_when_the_database_is_unavailable(client, monkeypatch):
    engine = create_engine(get_database_url().set(database="roadtally_missing"))
    monkeypatch.setattr("app.api.routes.health.get_engine", lambda: engine)

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
