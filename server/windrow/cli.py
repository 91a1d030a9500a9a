"""The `windrow` command."""

import json
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from windrow.auth.service import create_user, find_user
from windrow.companies import service as company_service
from windrow.companies.schemas import NewCompany
from windrow.core.database import open_transaction
from windrow.core.errors import format_validation_errors
from windrow.core.migrations import migrate_database
from windrow.core.settings import DatabaseSettings
from windrow.main import create_api
from windrow.models.enums import Language, Role
from windrow.sync import counter

cli = typer.Typer(help="Administer the Windrow database that DATABASE_URL names.", pretty_exceptions_enable=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")


@cli.command()
def create_company(
    name: Annotated[str, typer.Option(prompt="Company name")],
    owner_name: Annotated[str, typer.Option(prompt=True)],
    owner_email: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
    currency: str = company_service.DEFAULT_CURRENCY,
    language: Language = Language.ENGLISH,
) -> None:
    """Create a company and its owner. An owner who already has an account keeps its password."""
    try:
        new_company = NewCompany(
            company_name=name,
            currency=currency,
            display_name=owner_name,
            email=owner_email,
            password=password,
            language=language,
        )
    except ValidationError as error:
        raise typer.BadParameter(format_validation_errors(error.errors())) from error
    with open_transaction(DatabaseSettings().database_url) as session:
        existing_user = find_user(session, new_company.email)
        user = existing_user or create_user(session, new_company.email, new_company.password, new_company.language)
        company_id = company_service.create_company(session, new_company.company_name, new_company.currency).id
        company_service.create_membership(session, company_id, user, Role.OWNER, new_company.display_name)
    typer.echo(f"Created company id={company_id} with owner {new_company.email}.")
    if existing_user is not None:
        typer.echo("That account already existed; its password is unchanged.")


@cli.command()
def increment_restore_epoch() -> None:
    """Run after restoring a backup: every device downloads again and sends the work that the backup lacks."""
    with open_transaction(DatabaseSettings().database_url) as session:
        counter.increment_restore_epoch(session)
    typer.echo("Incremented the restore epoch of every company.")


@cli.command()
def write_openapi(
    path: Path,
    check: Annotated[bool, typer.Option("--check", help="Write nothing, and fail if PATH is out of date.")] = False,
) -> None:
    """Write the API's OpenAPI description to PATH."""
    content = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not check:
        path.write_text(content, newline="\n")
    elif not path.exists() or path.read_text() != content:
        typer.echo(f"{path} is out of date; run `npm run generate:api`.", err=True)
        raise typer.Exit(1)
