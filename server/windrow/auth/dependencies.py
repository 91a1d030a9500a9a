"""The caller's membership, from the `Authorization: Bearer` header."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import OAuth2PasswordBearer
from sqlalchemy.orm import Session

from windrow.auth.access_tokens import AccessClaims, decode_access_token
from windrow.auth.errors import InvalidTokenError
from windrow.auth.service import authenticate_membership
from windrow.core.database import SessionDependency
from windrow.core.errors import ApiError, ErrorCode
from windrow.core.settings import SettingsDependency
from windrow.models import Membership

bearer_scheme = OAuth2PasswordBearer(tokenUrl="auth/login", auto_error=False)


async def get_access_claims(
    token: Annotated[str | None, Depends(bearer_scheme)], settings: SettingsDependency
) -> AccessClaims:
    if token is None:
        raise InvalidTokenError("Authorization header holds no bearer token")
    return decode_access_token(settings, token)


AccessClaimsDependency = Annotated[AccessClaims, Depends(get_access_claims)]


def check_owner(membership: Membership) -> None:
    if not membership.is_owner:
        raise ApiError(HTTPStatus.FORBIDDEN, ErrorCode.FORBIDDEN, f"membership id={membership.id} has role=worker")


def get_membership(claims: AccessClaimsDependency, session: SessionDependency) -> Membership:
    return authenticate_membership(session, claims)


MembershipDependency = Annotated[Membership, Depends(get_membership)]


def get_owner(membership: MembershipDependency) -> Membership:
    check_owner(membership)
    return membership


OwnerDependency = Annotated[Membership, Depends(get_owner)]


def get_detached_membership(claims: AccessClaimsDependency, connection: HTTPConnection) -> Membership:
    """Authenticate in a short session, for a socket or a slow endpoint that must not hold a database connection."""
    with Session(connection.app.state.engine) as session:
        return authenticate_membership(session, claims)


def get_detached_owner(membership: Annotated[Membership, Depends(get_detached_membership)]) -> Membership:
    check_owner(membership)
    return membership
