"""The demo account's clubs and sessions.

A session's id and updated_at depend only on its date. Pushing the history again on a later day therefore adds the new days and
leaves stored, edited and deleted sessions as they are.
"""

import calendar
from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from uuid import NAMESPACE_OID, UUID, uuid5

from chipmark_api import schemas
from chipmark_api.enums import SessionMode
from chipmark_api.limits import MIN_TIMESTAMP
from dev.session_generator import SessionParameters, generate_session

HISTORY_DAYS = 182
DAY_STREAK_DAYS = 4
GOAL_STREAK_DAYS = 49
ARCHIVED_CLUB_MIN_AGE_DAYS = 130
SKIP_PROBABILITY = 0.3
LEAP_FROG_PROBABILITY = 1 / 3
FIRST_SPREAD_CM = 89
LAST_SPREAD_CM = 63
# Newer than a new profile and older than any edit from a phone.
SEED_UPDATED_AT = MIN_TIMESTAMP + timedelta(days=1)

ARCHIVED_CLUB_NAME = "Gap wedge"
SPREAD_FACTOR_BY_CLUB_NAME = {
    "Pitching wedge": 0.86,
    "Sand wedge": 1.0,
    "Lob wedge": 1.12,
    "9-iron": 1.0,
    "7-iron": 1.04,
    ARCHIVED_CLUB_NAME: 1.05,
}


class Drill(NamedTuple):
    distances_m: tuple[int, ...]
    club_names: tuple[str, ...]


SHORT_DRILL = Drill((4, 5), ("Pitching wedge", "Sand wedge", "Lob wedge", "9-iron"))
DEFAULT_DRILL = Drill((7, 8, 10), ("Pitching wedge", "Sand wedge", "Lob wedge", "9-iron", "7-iron"))
MEDIUM_DRILL = Drill((12, 15, 18), ("Pitching wedge", "Sand wedge", "9-iron", "7-iron"))
LONG_DRILL = Drill((22, 25, 30), ("Pitching wedge", "Sand wedge", "Lob wedge", "7-iron"))
# Four fixed weekdays meet a weekly goal of 4, whichever weekday starts the week.
DRILL_BY_WEEKDAY: dict[int, Drill] = {
    calendar.MONDAY: SHORT_DRILL,
    calendar.WEDNESDAY: MEDIUM_DRILL,
    calendar.SATURDAY: DEFAULT_DRILL,
    calendar.SUNDAY: LONG_DRILL,
}


def derive_id(name: str) -> UUID:
    return uuid5(NAMESPACE_OID, f"chipmark-demo {name}")


def build_demo_clubs(now: datetime) -> list[schemas.Club]:
    return [
        schemas.Club(
            id=derive_id(name),
            name=name,
            archived=name == ARCHIVED_CLUB_NAME,
            deleted=False,
            created_at=now - timedelta(days=HISTORY_DAYS) + timedelta(seconds=index),
            updated_at=SEED_UPDATED_AT,
        )
        for index, name in enumerate(SPREAD_FACTOR_BY_CLUB_NAME)
    ]


def is_practice_day(day: date, *, age_days: int) -> bool:
    if age_days <= DAY_STREAK_DAYS:
        return True
    is_skipped = age_days > GOAL_STREAK_DAYS and Random(f"skip {day}").random() < SKIP_PROBABILITY
    return day.weekday() in DRILL_BY_WEEKDAY and not is_skipped


def generate_demo_session(mode: SessionMode, *, started_at: datetime, age_days: int) -> schemas.PracticeSession:
    session_id = derive_id(f"{mode} {started_at.date()}")
    random = Random(session_id.int)
    drill = DRILL_BY_WEEKDAY.get(started_at.weekday(), DEFAULT_DRILL)
    uses_archived_club = drill is MEDIUM_DRILL and age_days >= ARCHIVED_CLUB_MIN_AGE_DAYS
    club_name = ARCHIVED_CLUB_NAME if uses_archived_club else random.choice(drill.club_names)
    spread_cm = LAST_SPREAD_CM + (FIRST_SPREAD_CM - LAST_SPREAD_CM) * age_days / HISTORY_DAYS
    parameters = SessionParameters(
        session_id=session_id,
        mode=mode,
        club_id=derive_id(club_name),
        distance_m=random.choice(drill.distances_m),
        started_at=started_at,
        shot_count=random.randint(20, 40),
        base_spread_cm=spread_cm * SPREAD_FACTOR_BY_CLUB_NAME[club_name],
    )
    return generate_session(random, parameters)


def generate_day_sessions(now: datetime, *, age_days: int) -> list[schemas.PracticeSession]:
    """A practice day has a target session, sometimes after a Leap Frog session. It is omitted until its last shot is past."""
    day = now.date() - timedelta(days=age_days)
    if not is_practice_day(day, age_days=age_days):
        return []
    random = Random(f"schedule {day}")
    started_at = datetime.combine(day, time(random.randint(8, 17), random.randint(0, 59)), now.tzinfo)
    target_session = generate_demo_session(SessionMode.TARGET, started_at=started_at, age_days=age_days)
    if target_session.shots[-1].shot_at > now:
        return []
    if random.random() >= LEAP_FROG_PROBABILITY:
        return [target_session]
    leap_frog_started_at = started_at - timedelta(minutes=35)
    return [generate_demo_session(SessionMode.LEAPFROG, started_at=leap_frog_started_at, age_days=age_days), target_session]


def generate_demo_sessions(now: datetime) -> list[schemas.PracticeSession]:
    return [session for age_days in reversed(range(HISTORY_DAYS)) for session in generate_day_sessions(now, age_days=age_days)]
