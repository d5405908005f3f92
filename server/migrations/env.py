from alembic import context
from sqlmodel import SQLModel

import app.auth.models
import app.exports.models
import app.rate_limits.models
import app.sync.models  # noqa: F401 - importing the models registers their tables
from app.config import DatabaseSettings
from app.database import create_database_engine

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
