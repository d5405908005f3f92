from alembic import command

from dev.prepare_database import create_alembic_config
from tests.builders import build_change_set
from tests.clients import OWNER_EMAIL, pull_page, push_changes, sign_up


def test_upgrade_from_0002_keeps_tokens_and_records(app, settings):
    config = create_alembic_config(settings.database_url)
    command.downgrade(config, "0002")
    owner = sign_up(app, OWNER_EMAIL)
    push_changes(owner, **build_change_set())
    expected = pull_page(owner)

    command.upgrade(config, "head")

    assert pull_page(owner) == expected
