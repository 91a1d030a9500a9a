import tomllib
from datetime import timedelta
from functools import cache
from pathlib import Path
from typing import Literal

from windrow.mail.schemas import Mail
from windrow.models.enums import Language

LOCALE_DIRECTORY = Path(__file__).parent / "locales"

MailKind = Literal["invitation", "registration", "password_reset", "unknown_account"]


@cache
def load_texts(language: Language) -> dict[str, dict[str, str]]:
    return tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def collapse_whitespace(text: str) -> str:
    """A name may hold a line break, which is invalid in a Subject header."""
    return " ".join(text.split())


def build_mail(
    kind: MailKind, recipient: str, language: Language, code: str | None, lifetime: timedelta, **names: str
) -> Mail:
    """Return the mail with the texts of kind. names fills their placeholders."""
    values = {
        "recipient": recipient,
        "day_count": lifetime.days,
        "minute_count": lifetime // timedelta(minutes=1),
        **names,
    }
    texts = {key: collapse_whitespace(text.format_map(values)) for key, text in load_texts(language)[kind].items()}
    return Mail(recipient=recipient, language=language, code=code, lifetime=lifetime, **texts)
