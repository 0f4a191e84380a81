import typer

from fanchant.commands import run_in_transaction
from fanchant.features.catalog.service import load_catalog

app = typer.Typer()


@app.command("load-catalog")
def run_catalog_load() -> None:
    """Add this release's artists and default sources. Editors' changes are kept."""
    run_in_transaction(load_catalog)
