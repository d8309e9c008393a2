from alembic import context

from chipmark_api.config import DatabaseSettings
from chipmark_api.database import create_database_engine
from chipmark_api.models import Base

# Python callers pass database_url as a config attribute; the alembic command reads DATABASE_URL.
engine = create_database_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
try:
    with engine.begin() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        context.run_migrations()
finally:
    engine.dispose()
