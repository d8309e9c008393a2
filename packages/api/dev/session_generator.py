"""Generates random sessions for the demo account and the benchmarks."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import count, islice
from random import Random
from uuid import UUID

from chipmark_api import schemas
from chipmark_api.enums import LeapResult, SessionMode, Zone
from chipmark_api.zones import calculate_zone

HOLED_RADIUS_CM = 11
NULL_OUTCOME = dict.fromkeys(("x_cm", "y_cm", "zone", "leap_result", "ladder_no"))

ShotOutcome = dict[str, int | str]


@dataclass(frozen=True)
class SessionParameters:
    session_id: UUID
    mode: SessionMode
    club_id: UUID
    distance_m: int
    started_at: datetime
    shot_count: int
    # The standard deviation of the offsets at a distance of 10 m.
    base_spread_cm: float = 80


def generate_uuid(random: Random) -> UUID:
    return UUID(int=random.getrandbits(128), version=4)


def generate_target_outcomes(random: Random, parameters: SessionParameters) -> Iterator[ShotOutcome]:
    """The spread grows with distance and is larger in length than in direction. The mean is short and left of the hole."""
    spread_cm = parameters.base_spread_cm * (parameters.distance_m / 10) ** 0.3
    while True:
        x_cm = round(random.gauss(mu=-0.28, sigma=0.8) * spread_cm)
        y_cm = round(random.gauss(mu=-0.45, sigma=1.1) * spread_cm)
        if math.hypot(x_cm, y_cm) <= HOLED_RADIUS_CM:
            yield {"zone": Zone.HOLED}
        else:
            yield {"x_cm": x_cm, "y_cm": y_cm, "zone": calculate_zone(x_cm, y_cm)}


def generate_leap_frog_outcomes(random: Random) -> Iterator[ShotOutcome]:
    for ladder_no in count(1):
        yield {"leap_result": LeapResult.MARK, "ladder_no": ladder_no}
        for _ in range(int(random.triangular(low=0, high=10, mode=3))):
            yield {"leap_result": LeapResult.FARTHER, "ladder_no": ladder_no}
        yield {"leap_result": LeapResult.NOT_FARTHER, "ladder_no": ladder_no}


def generate_session(random: Random, parameters: SessionParameters) -> schemas.PracticeSession:
    is_target = parameters.mode is SessionMode.TARGET
    outcomes = generate_target_outcomes(random, parameters) if is_target else generate_leap_frog_outcomes(random)
    shots = []
    shot_at = parameters.started_at
    for seq, outcome in enumerate(islice(outcomes, parameters.shot_count), start=1):
        shot_at += timedelta(seconds=random.uniform(20, 45))
        shots.append(schemas.Shot(id=generate_uuid(random), seq=seq, shot_at=shot_at, **NULL_OUTCOME | outcome))
    return schemas.PracticeSession(
        id=parameters.session_id,
        mode=parameters.mode,
        club_id=parameters.club_id,
        distance_m=parameters.distance_m,
        started_at=parameters.started_at,
        utc_offset_minutes=(parameters.started_at.utcoffset() or timedelta()) // timedelta(minutes=1),
        duration_s=(shots[-1].shot_at - shots[0].shot_at) // timedelta(seconds=1),
        status="saved",
        updated_at=parameters.started_at,
        deleted=False,
        shots=shots,
    )
