from alembic import command

from fanchant.database import create_alembic_config


def test_migrations_match_the_models(database_url, tmp_path):
    config = create_alembic_config(database_url)
    with (tmp_path / "output").open("w") as config.stdout:
        command.check(config)

    assert "No new upgrade operations" in (tmp_path / "output").read_text()
