"""The hand-over of a mail from a request to the worker."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, Protocol

from celery import Celery
from fastapi import Depends, Request
from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session

from windrow.core.celery import SEND_MAIL_TASK_NAME
from windrow.mail.errors import MailUnavailableError
from windrow.mail.schemas import Mail

# Celery logs this in place of the task's arguments, which hold the code.
REDACTED_ARGUMENTS = "(<mail>,)"

logger = logging.getLogger(__name__)


class MailQueue(Protocol):
    """Both methods raise MailUnavailableError if the queue cannot take a mail."""

    def check_connection(self) -> None: ...

    def enqueue_mail(self, mail: Mail) -> None: ...


@contextmanager
def translate_broker_errors() -> Iterator[None]:
    try:
        yield
    except (OperationalError, RedisError) as error:
        logger.error("the broker at REDIS_URL failed: %s", error)
        raise MailUnavailableError from error


class CeleryMailQueue:
    def __init__(self, celery_app: Celery) -> None:
        self.celery_app = celery_app

    def check_connection(self) -> None:
        with translate_broker_errors(), self.celery_app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)

    def enqueue_mail(self, mail: Mail) -> None:
        with translate_broker_errors():
            self.celery_app.send_task(
                SEND_MAIL_TASK_NAME,
                args=[mail.model_dump_json()],
                argsrepr=REDACTED_ARGUMENTS,
                expires=mail.lifetime.total_seconds(),
            )


def enqueue_after_commit(session: Session, mail_queue: MailQueue, mail: Mail) -> None:
    """Queue mail once session has committed. A queue that is already down fails the request before it commits."""
    mail_queue.check_connection()
    event.listen(session, "after_commit", lambda _session: mail_queue.enqueue_mail(mail), once=True)


async def get_mail_queue(request: Request) -> MailQueue:
    mail_queue: MailQueue = request.app.state.mail_queue
    return mail_queue


MailQueueDependency = Annotated[MailQueue, Depends(get_mail_queue)]
