from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from lintel.core.models import Base, Entity


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    # None for a user who signed up through the OpenID provider.
    password_hash: Mapped[str | None]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class LoginSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The refresh token that was last exchanged, and the tokens that were issued for it.
    used_token_hash: Mapped[str | None]
    successor_token_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    expires_at: Mapped[datetime]


class OpenIdIdentity(Base):
    __tablename__ = "openid_identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
