from passlib.context import CryptContext

# Plain bcrypt raises on a password over 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. A password_hash of None takes as long, so timing reveals no account."""
    if password_hash is None:
        password_context.dummy_verify()
        return False
    return password_context.verify(password, password_hash)
