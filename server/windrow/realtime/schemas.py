from windrow.auth.schemas import Credential
from windrow.core.schemas import Schema


class AuthenticationMessage(Schema):
    """The first message on a socket. In the address, the token would reach access logs."""

    token: Credential
