import csv
import io
from datetime import timedelta, timezone

from chipmark_api import schemas
from chipmark_api.timestamps import format_timestamp

SESSION_COLUMNS = ("session_id", "date", "mode", "club", "distance_m")
SHOT_COLUMNS = ("seq", "x_cm", "y_cm", "zone", "leap_result", "ladder_no", "shot_at")
FORMULA_PREFIXES = ("=", "+", "-", "@")
LINE_TERMINATOR = "\r\n"


def escape_formula(text: str) -> str:
    """A leading apostrophe makes a spreadsheet read the cell as text."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def build_session_cells(session: schemas.SessionFields, *, club_name: str) -> list[str]:
    local_date = session.started_at.astimezone(timezone(timedelta(minutes=session.utc_offset_minutes))).date()
    return [str(session.id), local_date.isoformat(), session.mode, escape_formula(club_name), str(session.distance_m)]


def build_shot_cells(shot: schemas.Shot) -> list[str | int | None]:
    return [shot.seq, shot.x_cm, shot.y_cm, shot.zone, shot.leap_result, shot.ladder_no, format_timestamp(shot.shot_at)]


def render_csv(document: schemas.ExportDocument, *, delimiter: schemas.CsvDelimiter) -> bytes:
    """Returns one row per shot in UTF-8 with a BOM. As in the app's offline export, the last row has no line terminator."""
    club_names = {club.id: club.name for club in document.clubs}
    session_cells = {
        session.id: build_session_cells(session, club_name=club_names[session.club_id]) for session in document.sessions
    }
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, lineterminator=LINE_TERMINATOR)
    writer.writerow(SESSION_COLUMNS + SHOT_COLUMNS)
    writer.writerows([*session_cells[shot.session_id], *build_shot_cells(shot)] for shot in document.shots)
    return output.getvalue().removesuffix(LINE_TERMINATOR).encode("utf-8-sig")
