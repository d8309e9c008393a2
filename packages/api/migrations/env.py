from alembic import context

from chipmark_api.config import DatabaseSettings
from chipmark_api.database import open_connection
from chipmark_api.models import Base

# Python callers pass database_url as a config attribute; the alembic command reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with open_connection(database_url) as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
