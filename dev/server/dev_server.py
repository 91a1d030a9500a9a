"""The API half of `npm run dev`: creates, migrates and seeds the dev database, then serves with reloading."""

import json
import os
from pathlib import Path

import uvicorn
from fastapi import FastAPI

from dev_database import create_database_if_missing
from dev_mail import TerminalMailQueue
from dev_seed import ACCOUNTS, seed_database
from windrow.core.migrations import migrate_database
from windrow.core.settings import Settings
from windrow.main import create_app

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]
PREVIEW_URL = "http://localhost:8081/preview.html"

DEFAULT_ENVIRONMENT = {
    "API_HOST": "127.0.0.1",
    "API_PORT": "8000",
    "DATABASE_URL": "postgresql://postgres:postgres@127.0.0.1:5432/windrow_dev",
    "JWT_SECRET": "windrow-development-secret-not-for-production",
    "MEDIA_DIRECTORY": str(REPOSITORY_ROOT / "dev" / "media"),
    "CORS_ORIGINS": json.dumps(["http://localhost:8081", "http://127.0.0.1:8081"]),
    "REGISTRATION_ENABLED": "true",
}


def create_dev_app() -> FastAPI:
    return create_app(Settings(), TerminalMailQueue())


def print_instructions(api_url: str) -> None:
    logins = [f"  {name:<14}{account['email']:<26}{account['password']}" for name, account in ACCOUNTS.items()]
    print("", f"Preview: {PREVIEW_URL}", f"API:     {api_url}", "Logins:", *logins, "", sep="\n", flush=True)


def main() -> None:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    database_url = Settings().database_url
    create_database_if_missing(database_url)
    migrate_database(database_url)
    seed_database(database_url)

    host, port = os.environ["API_HOST"], int(os.environ["API_PORT"])
    print_instructions(f"http://{host}:{port}")
    uvicorn.run(
        "dev_server:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=True,
        reload_dirs=[str(REPOSITORY_ROOT / "server" / "windrow"), str(Path(__file__).parent)],
        timeout_keep_alive=75,
        access_log=False,
    )


if __name__ == "__main__":
    main()
