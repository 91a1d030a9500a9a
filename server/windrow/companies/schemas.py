from windrow.auth.schemas import EmailAddress, NewPassword
from windrow.core.schemas import Currency, Name, Schema
from windrow.models.enums import Language


class NewCompany(Schema):
    """A company and the account of its first owner."""

    company_name: Name
    currency: Currency
    display_name: Name
    email: EmailAddress
    password: NewPassword
    language: Language
