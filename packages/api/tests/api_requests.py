import json

from dev.fakes import DEV_GOOGLE_ID_TOKEN
from tests.factories import EMAIL, NEW_PASSWORD, PASSWORD, build_delete, build_upsert


def post_content(client, path, content):
    return client.post(path, content=content, headers={"Content-Type": "application/json"})


def post_json(client, path, body):
    """Unlike the client's own encoder, json.dumps can encode lone surrogates and NaN."""
    return post_content(client, path, json.dumps(body))


def get_error(response):
    return response.status_code, response.json()["error_code"]


def authorize(client, auth_response):
    client.headers["Authorization"] = f"Bearer {auth_response.json()['access_token']}"
    return client


def sign_up(client, *, email=EMAIL, password=PASSWORD):
    return post_json(client, "/auth/signup", {"email": email, "password": password})


def sign_in(client, *, email=EMAIL, password=PASSWORD):
    return post_json(client, "/auth/signin", {"email": email, "password": password})


def sign_in_with_google(client, id_token=DEV_GOOGLE_ID_TOKEN):
    return post_json(client, "/auth/google", {"id_token": id_token})


def request_reset(client, *, email=EMAIL, language="en"):
    return post_json(client, "/auth/reset-request", {"email": email, "language": language})


def confirm_reset(client, reset_code, *, email=EMAIL, password=NEW_PASSWORD):
    return post_json(client, "/auth/reset-confirm", {"email": email, "reset_code": reset_code, "password": password})


def push_changes(client, changes, *, expected_wiped_at=None):
    return post_json(client, "/sync", {"expected_wiped_at": expected_wiped_at, "changes": changes})


def push_profile(client, profile):
    return push_changes(client, [build_upsert("profiles", profile)])


def push_club(client, club, *, expected_wiped_at=None):
    return push_changes(client, [build_upsert("clubs", club)], expected_wiped_at=expected_wiped_at)


def push_sessions(client, *sessions, expected_wiped_at=None):
    return push_changes(client, [build_upsert("sessions", session) for session in sessions], expected_wiped_at=expected_wiped_at)


def delete_sessions(client, *sessions):
    return push_changes(client, [build_delete("sessions", session) for session in sessions])


def pull_page(client, since=None):
    return client.get("/sync", params={} if since is None else {"since": since}).raise_for_status().json()


def wipe_data(client, *, expected_wiped_at=None):
    return post_json(client, "/data/wipe", {"expected_wiped_at": expected_wiped_at})
