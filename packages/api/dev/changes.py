from chipmark_api import schemas


def build_upsert(row: schemas.Profile | schemas.Club | schemas.PracticeSession) -> schemas.Change:
    match row:
        case schemas.Profile():
            return schemas.ProfileUpsert(table="profiles", row_id=row.id, op="upsert", payload=row)
        case schemas.Club():
            return schemas.ClubUpsert(table="clubs", row_id=row.id, op="upsert", payload=row)
        case schemas.PracticeSession():
            return schemas.SessionUpsert(table="sessions", row_id=row.id, op="upsert", payload=row)
