import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from chipmark_api.database import open_connection
from chipmark_api.models import Base
from dev.databases import build_alembic_config, create_temporary_database
from tests.api_requests import push_sessions
from tests.factories import build_session

DEFINITIONS_QUERY = text("""
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = current_schema()::regnamespace AND conname <> 'alembic_version_pkc'
    UNION
    SELECT typname, enumlabel::text FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid
    WHERE typnamespace = current_schema()::regnamespace
""")


def test_migrations_match_the_tables_and_indexes_of_the_models(context):
    with context.database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_match_the_constraints_and_enums_of_the_models(context):
    # Alembic does not compare check expressions or enum labels. The connection rolls the second schema back.
    with context.database.engine.connect() as connection:
        migrated_definitions = set(connection.execute(DEFINITIONS_QUERY))
        connection.execute(text("CREATE SCHEMA from_models; SET LOCAL search_path TO from_models"))
        Base.metadata.create_all(connection)

        assert set(connection.execute(DEFINITIONS_QUERY)) == migrated_definitions


def test_downgrade_removes_every_table_and_enum(database_url):
    query = text("SELECT typname FROM pg_type WHERE typnamespace = 'public'::regnamespace AND typtype IN ('c', 'e')")
    with create_temporary_database(database_url) as temporary_url:
        command.downgrade(build_alembic_config(temporary_url), "base")

        with open_connection(temporary_url) as connection:
            assert connection.scalars(query).all() == ["alembic_version"]


@pytest.mark.parametrize(
    ("statement", "constraint_name"),
    [
        ("UPDATE accounts SET password_hash = NULL", "ck_accounts_has_credential"),
        ("UPDATE profiles SET weekly_goal = 15", "ck_profiles_weekly_goal_range"),
        ("UPDATE clubs SET name = ''", "ck_clubs_name_length"),
        ("DELETE FROM clubs", "fk_sessions_clubs"),
        ("UPDATE sessions SET distance_m = 0", "ck_sessions_distance_m_range"),
        ("UPDATE shots SET zone = 'holed'", "ck_shots_offset_with_zone"),
        ("UPDATE shots SET ladder_no = 1", "ck_shots_ladder_no_with_leap_result"),
        ("UPDATE shots SET leap_result = 'mark', ladder_no = 1", "ck_shots_zone_or_leap_result"),
    ],
)
def test_database_rejects_an_invalid_row(client, club, execute_sql, statement, constraint_name):
    push_sessions(client, build_session(club))

    with pytest.raises(IntegrityError, match=constraint_name):
        execute_sql(statement)
