import asyncio
import logging
from pathlib import Path

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from celery import shared_task
from email_validator import validate_email
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from windrow.core.celery import SEND_MAIL_TASK_NAME
from windrow.core.settings import WorkerSettings
from windrow.mail.queue import REDACTED_ARGUMENTS
from windrow.mail.schemas import Mail

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
MAX_RETRY_DELAY_SECONDS = 300
MIN_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


def build_connection_config(settings: WorkerSettings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_encryption == "starttls",
        MAIL_SSL_TLS=settings.smtp_encryption == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Windrow",
        TEMPLATE_FOLDER=TEMPLATE_DIRECTORY,
    )


def build_message(mail: Mail) -> MessageSchema:
    # fastapi-mail does not encode an internationalized domain such as müller.example.
    address = validate_email(mail.recipient, check_deliverability=False).ascii_email or mail.recipient
    return MessageSchema(
        recipients=[NameEmail(name="", email=address)],
        subject=mail.subject,
        template_body=mail.model_dump(),
        # With this subtype the HTML part comes last, where clients prefer it.
        subtype=MessageType.plain,
    )


@shared_task(
    name=SEND_MAIL_TASK_NAME,
    acks_late=True,
    autoretry_for=(ConnectionErrors, SMTPException),
    # The retries end when the task expires, together with the code in the mail.
    max_retries=None,
    retry_backoff=True,
    retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
    retry_kwargs={"argsrepr": REDACTED_ARGUMENTS},
)
def send_mail(mail_json: str) -> None:
    message = build_message(Mail.model_validate_json(mail_json))
    mail_client = FastMail(build_connection_config(WorkerSettings()))
    try:
        asyncio.run(mail_client.send_message(message, html_template="mail.html", plain_template="mail.txt"))
    except SMTPRecipientsRefused as error:
        if error.recipients[0].code < MIN_PERMANENT_REPLY_CODE:
            raise
        logger.error("the SMTP server refused the recipient permanently: %s", error.recipients[0])
