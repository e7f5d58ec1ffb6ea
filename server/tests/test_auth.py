import pytest
from sqlmodel import Session, select

from app.db.engine import get_engine
from app.models.account import AuthToken, User
from tests.helpers import get_auth_headers, log_in_user, register_user


def test_register_returns_the_user(client):
    response = register_user(client)

    assert response.status_code == 201
    assert response.json()["user"].keys() == {"id", "email", "createdAt"}
    assert response.json()["user"]["email"] == "driver@example.com"


def test_register_rejects_a_registered_email_in_another_letter_case(client):
    register_user(client)

    response = register_user(client, email="DRIVER@example.com")

    assert (response.status_code, response.json()["code"]) == (409, "email_already_registered")


def test_register_names_a_short_password_without_echoing_it(client):
    response = register_user(client, password="secret")

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_request",
        "message": "body.password: string_too_short",
    }


@pytest.mark.parametrize("email", ["driver", "a\x00b@example.com", "a" * 300 + "@example.com"])
def test_register_rejects_an_invalid_email(client, email):
    assert register_user(client, email=email).status_code == 422


def test_register_rejects_a_lone_surrogate_in_the_password(client):
    body = '{"email": "driver@example.com", "password": "password\\ud800"}'

    response = client.post(
        "/auth/register", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


def test_register_stores_the_password_as_an_argon2id_hash(client):
    register_user(client)

    with Session(get_engine()) as session:
        password_hash = session.exec(select(User.password_hash)).one()
    assert password_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_register_does_not_store_the_token(client):
    token = register_user(client).json()["token"]

    with Session(get_engine()) as session:
        assert token not in session.exec(select(AuthToken.token_digest)).one()


def test_login_ignores_letter_case_and_spaces_in_the_email(client):
    user = register_user(client).json()["user"]

    response = log_in_user(client, email="  Driver@Example.COM ")

    assert response.json()["user"] == user


def test_login_rejects_a_wrong_password(client):
    register_user(client)

    response = log_in_user(client, password="wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_login_rejects_an_unknown_email_like_a_wrong_password(client):
    response = log_in_user(client)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_logout_revokes_the_token(client):
    headers = get_auth_headers(register_user(client))

    assert client.post("/auth/logout", headers=headers).status_code == 204
    assert client.post("/auth/logout", headers=headers).json()["code"] == "invalid_token"


def test_logout_keeps_the_token_of_another_device(client):
    first_headers = get_auth_headers(register_user(client))
    second_headers = get_auth_headers(log_in_user(client))

    client.post("/auth/logout", headers=first_headers)

    assert client.post("/auth/logout", headers=second_headers).status_code == 204


def test_logout_requires_a_token(client):
    response = client.post("/auth/logout")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
