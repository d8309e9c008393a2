from uuid import uuid4

from chipmark_api.config import Settings

EMAIL = "golfer@example.com"
OTHER_EMAIL = "other@example.com"
PASSWORD = "correct password"
NEW_PASSWORD = "replacement password"
SIGNING_KEY = "signing-key-for-tests-with-32-bytes"
EARLIER = "2027-01-09T09:00:00.000Z"
TIMESTAMP = "2027-01-09T10:00:00.000Z"
LATER = "2027-01-09T11:00:00.000Z"


def generate_id():
    return str(uuid4())


def build_settings(**overrides):
    return Settings(**{"database_url": "postgresql:///unused", "jwt_signing_key": SIGNING_KEY, "bcrypt_rounds": 4} | overrides)


def build_club(**overrides):
    club = {"id": generate_id(), "name": "Sand wedge", "archived": False, "deleted": False}
    return club | {"created_at": TIMESTAMP, "updated_at": TIMESTAMP} | overrides


def build_shot(**overrides):
    outcome = {"x_cm": 20, "y_cm": 0, "zone": "ft1", "leap_result": None, "ladder_no": None}
    return {"id": generate_id(), "seq": 1, "shot_at": TIMESTAMP} | outcome | overrides


def build_leap_frog_shot(**overrides):
    return build_shot(x_cm=None, y_cm=None, zone=None, leap_result="mark", ladder_no=1) | overrides


def build_session(club, *, shot_count=1, **overrides):
    return {
        "id": generate_id(),
        "mode": "target",
        "club_id": club["id"],
        "distance_m": 10,
        "started_at": TIMESTAMP,
        "utc_offset_minutes": 60,
        "duration_s": 0,
        "status": "saved",
        "updated_at": TIMESTAMP,
        "deleted": False,
        "shots": [build_shot(seq=index + 1) for index in range(shot_count)],
    } | overrides


def build_tombstone(session):
    return {"id": session["id"], "deleted": True}


def build_upsert(table, row):
    return {"table": table, "row_id": row["id"], "op": "upsert", "payload": row}


def build_delete(table, row):
    return {"table": table, "row_id": row["id"], "op": "delete"}
