from datetime import datetime

from sqlalchemy import select

from chipmark_api import models, schemas
from chipmark_api.context import AppContext
from chipmark_api.services import accounts, profiles, push
from dev.changes import build_upsert
from dev.demo_history import SEED_UPDATED_AT, build_demo_clubs, generate_demo_sessions

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "chipmark-demo"
DEMO_WEEKLY_GOAL = 4


def get_or_create_demo_profile(context: AppContext) -> schemas.AccountProfile:
    password_hash = context.password_hasher.hash_password(DEMO_PASSWORD)
    with context.database.begin_transaction() as transaction:
        accounts.create_account(transaction, email=DEMO_EMAIL, password_hash=password_hash)
        query = select(models.Profile).join(models.Account).where(models.Account.email == DEMO_EMAIL)
        return profiles.serialize_profile(transaction.scalars(query).one())


def seed_demo_account(context: AppContext, *, now: datetime) -> None:
    """Adds the missing sessions up to `now`. A wiped account stays empty; a deleted one is created again."""
    profile = get_or_create_demo_profile(context)
    if profile.wiped_at is not None:
        return
    changes = [
        build_upsert(profile.model_copy(update={"weekly_goal": DEMO_WEEKLY_GOAL, "updated_at": SEED_UPDATED_AT})),
        *map(build_upsert, build_demo_clubs(now)),
        *map(build_upsert, generate_demo_sessions(now)),
    ]
    push.push_changes(context.database, user_id=profile.id, expected_wiped_at=None, changes=changes)
