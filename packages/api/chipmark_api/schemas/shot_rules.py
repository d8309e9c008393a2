"""Rules that relate a shot's fields to each other and to its session."""

from chipmark_api.enums import SessionMode, Zone
from chipmark_api.schemas.rows import PracticeSession, Shot
from chipmark_api.zones import calculate_zone


def validate_target_shot(shot: Shot) -> None:
    if shot.leap_result is not None or shot.ladder_no is not None:
        raise ValueError(f"shot {shot.seq}: leap_result and ladder_no must be null in a target session")
    if shot.zone is Zone.HOLED:
        if shot.x_cm is not None or shot.y_cm is not None:
            raise ValueError(f"shot {shot.seq}: x_cm and y_cm must be null when zone is holed")
        return
    if shot.x_cm is None or shot.y_cm is None:
        raise ValueError(f"shot {shot.seq}: x_cm and y_cm are required unless zone is holed")
    expected_zone = calculate_zone(shot.x_cm, shot.y_cm)
    if shot.zone is not expected_zone:
        raise ValueError(f"shot {shot.seq}: zone must be {expected_zone} at offset ({shot.x_cm}, {shot.y_cm}), got {shot.zone}")


def validate_leap_frog_shot(shot: Shot) -> None:
    if shot.x_cm is not None or shot.y_cm is not None or shot.zone is not None:
        raise ValueError(f"shot {shot.seq}: x_cm, y_cm and zone must be null in a leapfrog session")
    if shot.leap_result is None or shot.ladder_no is None:
        raise ValueError(f"shot {shot.seq}: leap_result and ladder_no are required in a leapfrog session")


def validate_shots(session: PracticeSession) -> PracticeSession:
    validate_shot = validate_target_shot if session.mode is SessionMode.TARGET else validate_leap_frog_shot
    for expected_seq, shot in enumerate(session.shots, start=1):
        if shot.seq != expected_seq:
            raise ValueError(f"seq must count up from 1: expected {expected_seq}, got {shot.seq}")
        validate_shot(shot)
    return session
