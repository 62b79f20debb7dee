"""Builds accounts and sites through the services, with one shared password hash to keep tests fast."""

import base64
import secrets

from fastapi.testclient import TestClient

from graftline.auth.passwords import hash_password
from graftline.auth.service import create_user
from graftline.auth.sessions import start_session
from graftline.database.columns import generate_id
from graftline.sites.editor import SiteEditor
from graftline.sites.schemas import SiteRequest
from graftline.sites.service import create_site

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)


class SignedInClient(TestClient):
    """Sends the access token of `session`, a reply of the sign-in routes."""

    def __init__(self, app, session):
        super().__init__(app, headers={"Authorization": f"Bearer {session['accessToken']}"})
        self.access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]
        self.user_id = session["user"]["id"]
        self.email = session["user"]["email"]
        self.site_id = session["user"]["siteId"]


def build_wrapped_site_key():
    return {
        "lookupId": secrets.token_hex(32),
        "wrappedKey": base64.b64encode(secrets.token_bytes(60)).decode(),
    }


def build_site_request(name="Transplant Unit"):
    return {
        "id": generate_id(),
        "name": name,
        "studyName": "First Study",
        "recoveryCode": build_wrapped_site_key(),
    }


def insert_user(app, session, display_name):
    email = f"{display_name.lower().replace(' ', '.')}@example.org"
    return create_user(session, email, PASSWORD_HASH, display_name, app.state.clock())


def create_client(app, session, user):
    reply = start_session(session, user, app.state.settings.secret_key, app.state.clock())
    return SignedInClient(app, reply.model_dump())


def add_user(app, display_name):
    with app.state.database.begin() as session:
        return create_client(app, session, insert_user(app, session, display_name))


def add_member(app, site_id, role, display_name):
    with app.state.database.begin() as session:
        user = insert_user(app, session, display_name)
        SiteEditor(session, site_id, user.id, app.state.clock()).add_member(user, role)
        return create_client(app, session, user)


def add_site(app, name, admin_name):
    request = SiteRequest.model_validate(build_site_request(name))
    with app.state.database.begin() as session:
        user = insert_user(app, session, admin_name)
        return create_client(app, session, create_site(session, user.id, request, app.state.clock()))
