"""Loads an account's rows as API schemas. Sessions and shots are read as plain rows, which costs less than ORM objects."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Select, false, literal, select
from sqlalchemy.orm import Session

from chipmark_api import models, schemas


def fetch_dicts(transaction: Session, query: Executable) -> Iterator[dict[str, Any]]:
    result = transaction.execute(query)
    column_names = list(result.keys())
    return (dict(zip(column_names, row, strict=True)) for row in result)


def select_sessions(user_id: UUID) -> Select[*tuple[Any, ...]]:
    constant_fields = (literal("saved").label("status"), false().label("deleted"))
    return select(models.PracticeSession.__table__, *constant_fields).where(models.PracticeSession.user_id == user_id)


def select_shots(user_id: UUID) -> Select[*tuple[Any, ...]]:
    columns = [column for column in models.Shot.__table__.columns if column.name != "user_id"]
    return select(*columns).where(models.Shot.user_id == user_id)


def load_clubs(transaction: Session, *, user_id: UUID, condition: ColumnElement[bool]) -> list[schemas.Club]:
    query = select(models.Club).filter_by(user_id=user_id).where(condition).order_by(models.Club.created_at, models.Club.id)
    return [schemas.Club.model_validate(club, from_attributes=True) for club in transaction.scalars(query)]


def load_sessions(
    transaction: Session, *, user_id: UUID, session_ids: Sequence[UUID]
) -> list[schemas.PracticeSession | schemas.SessionTombstone]:
    """Returns one item per id, in the same order. Every id must belong to a stored session or to a tombstone."""
    if not session_ids:
        return []
    shot_query = (
        select_shots(user_id).where(models.Shot.session_id.in_(session_ids)).order_by(models.Shot.session_id, models.Shot.seq)
    )
    shots_by_session_id = defaultdict(list)
    for shot in fetch_dicts(transaction, shot_query):
        shots_by_session_id[shot["session_id"]].append(shot)
    sessions_by_id = {
        session["id"]: schemas.PracticeSession.model_validate(session | {"shots": shots_by_session_id[session["id"]]})
        for session in fetch_dicts(transaction, select_sessions(user_id).where(models.PracticeSession.id.in_(session_ids)))
    }
    return [sessions_by_id.get(session_id) or schemas.SessionTombstone(id=session_id, deleted=True) for session_id in session_ids]
