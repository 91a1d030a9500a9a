from windrow.auth.schemas import CodeSubmission
from windrow.companies.schemas import NewCompany
from windrow.core.schemas import Schema


class RegistrationStatus(Schema):
    is_enabled: bool


class Registration(NewCompany, CodeSubmission):
    """password is that of the existing account, or else becomes that of a new one.

    The workspace starts without records, unless an owner who also drives asks for a staff record.
    """

    should_create_staff: bool = False
