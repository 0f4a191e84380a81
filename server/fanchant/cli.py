"""Entry point of the fanchant command."""

import typer

from fanchant.commands import load_command_settings
from fanchant.database import migrate_database
from fanchant.features import import_feature_modules

app = typer.Typer(help="Operator commands of the Fanchant server.", no_args_is_help=True)


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to this release's schema."""
    migrate_database(load_command_settings().database_url)


for module in import_feature_modules("commands"):
    app.add_typer(module.app)
