from windrow.auth.schemas import CodeSubmission, Credential, NewPassword
from windrow.core.schemas import Schema


class PasswordReset(CodeSubmission):
    new_password: NewPassword


class PasswordChange(Schema):
    current_password: Credential
    new_password: NewPassword
