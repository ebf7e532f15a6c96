from pathlib import Path
from typing import Annotated, Literal, Self

import limits
from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32
REQUIRED_SETTING_BY_SETTING = {
    "ai_base_url": "ai_model",
    "smtp_host": "smtp_sender",
    "oidc_issuer": "oidc_client_id",
}


def validate_rate_limits(value: str) -> str:
    limits.parse_many(value)
    return value


RateLimits = Annotated[str, AfterValidator(validate_rate_limits)]


class DatabaseSettings(BaseSettings):
    """All that migrations and data imports need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://")
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    redis_url: str = Field(pattern=r"^rediss?://")
    storage_directory: Path

    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)
    access_token_lifetime_seconds: PositiveInt = 900
    refresh_token_lifetime_days: PositiveInt = 90
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)

    ai_base_url: HttpUrl | None = None
    ai_model: str | None = None
    ai_api_key: SecretStr | None = None
    ai_timeout_seconds: PositiveFloat = 120

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    # Not an HttpUrl, which would append a slash: the `iss` claim must equal this value exactly.
    oidc_issuer: str | None = Field(default=None, pattern=r"^https?://")
    oidc_client_id: str | None = None
    oidc_name: str = "OpenID"

    rate_limit_sign_in: RateLimits = "10/minute;100/hour"
    rate_limit_sign_up: RateLimits = "10/hour"
    rate_limit_password_reset: RateLimits = "5/hour;20/day"
    rate_limit_upload: RateLimits = "120/minute;2000/day"
    rate_limit_ai: RateLimits = "30/minute;500/day"
    rate_limit_live_updates: RateLimits = "30/minute"

    @model_validator(mode="after")
    def validate_dependent_settings(self) -> Self:
        for name, required_name in REQUIRED_SETTING_BY_SETTING.items():
            if getattr(self, name) and not getattr(self, required_name):
                raise ValueError(f"{required_name.upper()} is required when {name.upper()} is set")
        return self
