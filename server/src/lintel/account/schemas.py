from lintel.auth.schemas import NewPassword, Password
from lintel.core.schemas import Schema


class PasswordUpdate(Schema):
    current_password: Password
    new_password: NewPassword
