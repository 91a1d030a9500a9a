from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from windrow.core.database import PasswordSessionDependency
from windrow.core.settings import Settings, SettingsDependency


@dataclass(frozen=True)
class AuthContext:
    """What a request needs to check a password or a mailed code."""

    session: Session
    settings: Settings
    ip_address: str


async def get_auth_context(
    request: Request, session: PasswordSessionDependency, settings: SettingsDependency
) -> AuthContext:
    return AuthContext(session, settings, request.client.host if request.client else "unknown")


AuthContextDependency = Annotated[AuthContext, Depends(get_auth_context)]
