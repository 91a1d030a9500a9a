"""Configuration, read from environment variables."""

import re
from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import DirectoryPath, EmailStr, Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations and CLI commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def normalize_scheme(cls, database_url: str) -> str:
        """Return database_url with the one scheme that both SQLAlchemy and psycopg accept."""
        return re.sub(r"^(postgres|postgresql\+psycopg)://", "postgresql://", database_url)


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    media_directory: Path
    cors_origins: list[str] = []
    office_directory: DirectoryPath | None = None
    access_token_lifetime_seconds: PositiveInt = 15 * 60
    registration_enabled: bool = False


class BrokerSettings(BaseSettings):
    """The queue through which the API hands mail to the worker."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    redis_url: str
    queue_name: str = "windrow"


class WorkerSettings(DatabaseSettings, BrokerSettings):
    media_directory: Path
    mail_from: EmailStr
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_encryption: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
