from uuid import uuid4

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from tests.devices import Device
from windrow.cli import cli
from windrow.models import ChangeCounter


@pytest.fixture
def run_command(database_url):
    return lambda *arguments: CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})


def build_company_arguments(email, password):
    return [
        "create-company",
        "--name=Agrar Nord",
        "--owner-name=Anna",
        f"--owner-email={email}",
        f"--password={password}",
    ]


def test_create_company_lets_its_owner_sign_in(client, run_command):
    email, password = f"Anna.{uuid4().hex}@windrow.example", uuid4().hex

    run_command(*build_company_arguments(email, password))

    membership = Device(client, email, password).membership
    assert (membership["companyName"], membership["role"], membership["displayName"]) == ("Agrar Nord", "owner", "Anna")


def test_create_company_adds_a_membership_to_an_existing_account(client, run_command, worker):
    run_command(*build_company_arguments(worker.email, uuid4().hex))

    login = client.post("/auth/login", json={"email": worker.email, "password": worker.password}).json()
    assert [membership["role"] for membership in login["memberships"]] == ["worker", "owner"]


def test_create_company_refuses_a_short_password(run_command):
    result = run_command(*build_company_arguments("anna@windrow.example", "short"))

    assert result.exit_code == 2
    assert "password" in result.output


def test_increment_restore_epoch_resets_a_cursor(run_command, owner):
    cursor = owner.pull_page()["cursor"]

    run_command("increment-restore-epoch")

    assert owner.pull_page(cursor)["reset"] is True


def test_second_restore_of_one_backup_resets_a_cursor(run_command, begin_session, owner):
    run_command("increment-restore-epoch")
    cursor = owner.pull_page()["cursor"]
    with begin_session() as session:
        session.execute(update(ChangeCounter).values(restore_epoch=0))

    run_command("increment-restore-epoch")

    assert owner.pull_page(cursor)["reset"] is True


def test_openapi_check_passes_for_a_written_file(run_command, tmp_path):
    path = str(tmp_path / "openapi.json")
    run_command("write-openapi", path)

    assert run_command("write-openapi", "--check", path).exit_code == 0


def test_openapi_check_fails_for_a_stale_file_and_leaves_it(run_command, tmp_path):
    path = tmp_path / "openapi.json"
    path.write_text("{}")

    result = run_command("write-openapi", "--check", str(path))

    assert (result.exit_code, path.read_text()) == (1, "{}")
