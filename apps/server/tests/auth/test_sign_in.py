from unittest.mock import patch

import jwt
import pytest

from graftline.auth.passwords import (
    PASSWORD_CONTEXT,
    InvalidCredentialsError,
    hash_password,
    verify_credentials,
)
from graftline.auth.service import lock_verified_user, replace_password
from tests.support.accounts import get_error, sign_in
from tests.support.clients import PASSWORD
from tests.support.services import dump_database


def sign_up(client, **fields):
    return client.post("/auth/signup", json={"email": "nurse@example.org", "password": PASSWORD} | fields)


def test_new_account_has_no_site(anonymous_client):
    user = sign_up(anonymous_client).json()["user"]

    assert (user["siteId"], user["role"]) == (None, None)


@pytest.mark.parametrize("display_name", [None, "", "  "])
def test_name_defaults_to_the_address(anonymous_client, display_name):
    user = sign_up(anonymous_client, displayName=display_name).json()["user"]

    assert user["displayName"] == "nurse@example.org"


def test_address_ignores_case_and_surrounding_spaces(anonymous_client):
    user = sign_up(anonymous_client, email=" Nurse@Example.org ").json()["user"]

    assert sign_in(anonymous_client, "NURSE@example.org\n").json()["user"] == user


def test_password_matches_in_either_encoding_of_its_accents(anonymous_client):
    sign_up(anonymous_client, password="contrase\u00f1a")

    assert sign_in(anonymous_client, "nurse@example.org", "contrasen\u0303a").status_code == 200


@pytest.mark.parametrize("domain", ["hôpital.example.org", "xn--hpital-ixa.example.org"])
def test_international_domain_is_stored_in_ascii(anonymous_client, domain):
    user = sign_up(anonymous_client, email=f"nurse@{domain}").json()["user"]

    assert user["email"] == "nurse@xn--hpital-ixa.example.org"


def test_address_can_have_one_account(anonymous_client):
    sign_up(anonymous_client)

    assert get_error(sign_up(anonymous_client, email="NURSE@example.org")) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "nurse"),
        ("email", "infirmière@example.org"),
        ("email", "n" * 250 + "@example.org"),
        ("email", "nurse@example.org\r\nBcc: other@example.org"),
        ("email", "=?utf-8?q?a=0D=0ABcc=3A_other?=@example.org"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", "x" * 255),
        ("displayName", "Study\x00Nurse"),
    ],
)
def test_invalid_field_is_named(anonymous_client, field, value):
    response = sign_up(anonymous_client, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_password_is_stored_only_as_an_argon2_hash(anonymous_client, engine):
    sign_up(anonymous_client)

    assert "$argon2id$" in dump_database(engine)
    assert PASSWORD not in dump_database(engine)


@pytest.mark.parametrize("password", ["  spaces count  ", "пароль 🔑 密码", "null\x00character"])
def test_password_can_contain_any_character(anonymous_client, password):
    sign_up(anonymous_client, password=password)

    assert sign_in(anonymous_client, "nurse@example.org", password).status_code == 200


def test_access_token_carries_user_site_and_role(anonymous_client, admin_client):
    access_token = sign_in(anonymous_client, admin_client.email).json()["accessToken"]

    claims = jwt.decode(access_token, options={"verify_signature": False})
    assert (claims["sub"], claims["siteId"], claims["role"]) == (
        admin_client.user_id,
        admin_client.site_id,
        "admin",
    )


def test_wrong_password_is_refused(anonymous_client, admin_client):
    assert get_error(sign_in(anonymous_client, admin_client.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_address_gets_the_reply_of_a_wrong_password(anonymous_client, admin_client):
    expected_reply = sign_in(anonymous_client, admin_client.email, "wrong").json()

    assert sign_in(anonymous_client, "unknown@example.org").json() == expected_reply


def test_unknown_address_costs_one_password_verification(anonymous_client):
    with patch.object(PASSWORD_CONTEXT, "verify", wraps=PASSWORD_CONTEXT.verify) as verify:
        sign_in(anonymous_client, "unknown@example.org")

    assert verify.call_count == 1


def test_password_replaced_during_a_sign_in_is_refused(database, admin_client):
    verified_user = verify_credentials(database, admin_client.email, PASSWORD)
    with database.begin() as session:
        replace_password(session, admin_client.user_id, hash_password("another password"))

    with database() as session, pytest.raises(InvalidCredentialsError):
        lock_verified_user(session, verified_user)
