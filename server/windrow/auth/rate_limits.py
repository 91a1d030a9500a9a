"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold across API processes."""

import hashlib
import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal

from sqlalchemy import case, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from windrow.auth.context import AuthContext
from windrow.auth.errors import AuthErrorCode, RateLimitError
from windrow.models import AttemptCounter

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL_AND_IP_ADDRESS = 10
MAX_FAILURES_PER_EMAIL = 100
MAIL_WINDOW = timedelta(hours=1)
MAX_MAILS_PER_RECIPIENT = 5
MAX_MAILS_PER_REQUESTER = 50

CredentialKind = Literal["password", "code"]


@dataclass(frozen=True)
class RateLimit:
    key: tuple[str, ...]
    max_count: int
    window: timedelta

    @property
    def key_hash(self) -> str:
        return hashlib.sha256("\0".join(self.key).encode()).hexdigest()


def lock_email(session: Session, email: str) -> None:
    """Wait for the other transactions that use email, whether or not it has an account."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


def check_limits(session: Session, limits: list[RateLimit], error_code: AuthErrorCode) -> None:
    now = datetime.now(UTC)
    for limit in limits:
        counter = session.get(AttemptCounter, limit.key_hash)
        if counter is not None and counter.expires_at > now and counter.attempt_count >= limit.max_count:
            raise RateLimitError(error_code, limit.max_count, math.ceil((counter.expires_at - now).total_seconds()))


def count_attempt(session: Session, limits: list[RateLimit]) -> None:
    now = datetime.now(UTC)
    is_expired = AttemptCounter.expires_at <= now
    for limit in limits:
        session.execute(
            insert(AttemptCounter)
            .values(key_hash=limit.key_hash, attempt_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                    "expires_at": case((is_expired, now + limit.window), else_=AttemptCounter.expires_at),
                },
            )
        )


def build_failure_limits(kind: CredentialKind, email: str, ip_address: str) -> list[RateLimit]:
    """The lower limit includes ip_address, so that one stranger cannot lock a user out."""
    return [
        RateLimit((kind, email, ip_address), MAX_FAILURES_PER_EMAIL_AND_IP_ADDRESS, FAILURE_WINDOW),
        RateLimit((kind, email), MAX_FAILURES_PER_EMAIL, FAILURE_WINDOW),
    ]


@contextmanager
def limit_failures(context: AuthContext, kind: CredentialKind, email: str) -> Iterator[None]:
    """Run a block that checks a credential of email, and count a failure if it raises.

    email stays locked until the request ends. Concurrent requests therefore cannot exceed the limit, use one code
    twice, or sign in with a password that is being reset.
    """
    limits = build_failure_limits(kind, email, context.ip_address)
    lock_email(context.session, email)
    check_limits(context.session, limits, AuthErrorCode.TOO_MANY_ATTEMPTS)
    try:
        yield
    except Exception:
        # The exception rolls back the request's own transaction.
        with Session(context.session.get_bind()) as counter_session, counter_session.begin():
            count_attempt(counter_session, limits)
        raise


def clear_password_failures(context: AuthContext, email: str) -> None:
    key_hashes = [limit.key_hash for limit in build_failure_limits("password", email, context.ip_address)]
    context.session.execute(delete(AttemptCounter).where(AttemptCounter.key_hash.in_(key_hashes)))


def limit_mails(session: Session, recipient: str, requester: str) -> None:
    """Count one mail, or refuse it. requester is an IP address or, for an invitation, a company id."""
    limits = [
        RateLimit(("recipient", recipient), MAX_MAILS_PER_RECIPIENT, MAIL_WINDOW),
        RateLimit(("requester", requester), MAX_MAILS_PER_REQUESTER, MAIL_WINDOW),
    ]
    lock_email(session, recipient)
    check_limits(session, limits, AuthErrorCode.TOO_MANY_MAILS)
    count_attempt(session, limits)
