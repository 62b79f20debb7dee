"""Requests and checks that the account, site and team tests share."""

from tests.support.clients import PASSWORD
from tests.support.sync import list_events, pull_page

LINK_REQUEST_FORM = {
    "contactName": "IT Lead",
    "contactEmail": "it@example.org",
    "systemName": "Hospital EHR",
    "message": "We need a nightly export.",
}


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


def create_unlock_code(client, kind, site_key):
    return client.post("/unlock-codes", json={"kind": kind, **site_key})


def redeem_unlock_code(client, site_key):
    return client.post("/unlock-codes/redeem", json={"lookupId": site_key["lookupId"]})


def send_link_request(client, attachment=None, **fields):
    files = {"attachment": attachment} if attachment else None
    return client.post("/link-requests", data=LINK_REQUEST_FORM | fields, files=files)


def list_link_requests(client):
    return client.get("/link-requests").json()["linkRequests"]


def add_study(admin_client, name="Second Study"):
    return admin_client.post("/studies", json={"name": name}).raise_for_status().json()


def pull_changes(client, previous_page):
    return pull_page(client, since=previous_page["cursor"])


def list_entity_events(client, entity_type):
    return [event for event in list_events(client) if event["entityType"] == entity_type]
