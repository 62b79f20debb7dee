from fastapi.testclient import TestClient

from graftline.auth.models import Role, User
from graftline.auth.passwords import hash_password
from graftline.auth.sessions import start_session
from graftline.database.columns import generate_id
from graftline.sites.models import Site, Study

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


def add_member(app, site_id, role, display_name):
    state = app.state
    with state.database.begin() as session:
        user = User(
            email=f"{display_name.lower().replace(' ', '.')}@example.org",
            password_hash=PASSWORD_HASH,
            display_name=display_name,
            site_id=site_id,
            role=role,
            created_at=state.clock(),
        )
        session.add(user)
        session.flush()
        reply = start_session(session, user, state.settings.secret_key, state.clock())
    return SignedInClient(app, reply.model_dump())


def add_site(app, name, admin_name):
    site_id = generate_id()
    with app.state.database.begin() as session:
        session.add(Site(id=site_id, name=name, created_at=app.state.clock()))
        session.flush()
        session.add(Study(site_id=site_id, name="First Study", sequence=0))
    return add_member(app, site_id, Role.ADMIN, admin_name)
