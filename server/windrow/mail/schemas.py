from datetime import timedelta

from pydantic import BaseModel

from windrow.models.enums import Language


class Mail(BaseModel):
    """The translated texts that the templates lay out. Delivery is retried for the length of lifetime."""

    recipient: str
    language: Language
    subject: str
    introduction: str
    code: str | None
    instructions: str
    footnote: str
    lifetime: timedelta
