"""Requests and checks that the account, site and team tests share."""

from tests.support.clients import PASSWORD


def get_error(response):
    return response.status_code, response.json()["code"]


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_session(client):
    return client.post("/auth/refresh", json={"refreshToken": client.refresh_token})


def request_reset(client, email):
    return client.post("/auth/reset", json={"email": email})


def invite_member(admin_client, email, role="coordinator"):
    return admin_client.post("/team/invite", json={"email": email, "role": role})


def join_site(client, code):
    return client.post("/team/join", json={"code": code})


def update_member(admin_client, member_client, **fields):
    return admin_client.patch(f"/team/members/{member_client.user_id}", json=fields)


def add_study(admin_client, name="Second Study"):
    return admin_client.post("/studies", json={"name": name}).raise_for_status().json()


def pull_site(client):
    return client.get("/sync", params={"since": 0}).raise_for_status().json()


def list_audit_events(client, entity_type):
    """Return the site's events about `entity_type`, oldest first."""
    events = client.get("/audit").raise_for_status().json()["events"]
    return [event for event in reversed(events) if event["entityType"] == entity_type]
