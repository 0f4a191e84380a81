import typer

from fanchant.commands import run_in_transaction
from fanchant.errors import NotFoundError
from fanchant.features.accounts.service import set_user_role
from fanchant.models.users import UserRole

app = typer.Typer()


def change_role(typed_handle: str, role: UserRole) -> None:
    handle = typed_handle.removeprefix("@").lower()
    try:
        run_in_transaction(lambda session: set_user_role(session, handle, role))
    except NotFoundError as error:
        raise SystemExit(str(error)) from None
    typer.echo(f"handle={handle} now has role={role}")


@app.command("grant-editor")
def grant_editor(handle: str) -> None:
    """Give the account with HANDLE access to Editor mode."""
    change_role(handle, UserRole.EDITOR)


@app.command("revoke-editor")
def revoke_editor(handle: str) -> None:
    """Make the account with HANDLE a fan again."""
    change_role(handle, UserRole.FAN)
