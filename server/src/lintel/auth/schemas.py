from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from lintel.core.schemas import Schema, ShortText

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

# EmailStr trims the address but lowercases only its domain.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class UserCreate(Schema):
    email: Email
    password: NewPassword


class UserRead(Schema):
    id: UUID
    email: str
    has_password: bool
    created_at: datetime


class SessionCreate(Schema):
    email: Email
    password: Password


class SessionRead(Schema):
    access_token: str
    refresh_token: str
    user: UserRead


class RefreshTokenRequest(Schema):
    refresh_token: ShortText


class PasswordResetCreate(Schema):
    email: Email


class PasswordResetConfirm(Schema):
    email: Email
    code: ShortText
    password: NewPassword
