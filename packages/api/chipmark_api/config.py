from typing import Annotated, Literal

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SIGNING_KEY_BYTES = 32


class EnvironmentSettings(BaseSettings):
    # By default a validation error prints every value that was read, including the secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_signing_key: SecretStr
    google_client_ids: Annotated[list[str], NoDecode] = []
    auth_requests_per_address: int = Field(default=100, ge=1)
    database_pool_size: int = Field(default=10, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)

    @field_validator("jwt_signing_key")
    @classmethod
    def validate_signing_key_length(cls, key: SecretStr) -> SecretStr:
        if len(key.get_secret_value().encode()) < MIN_SIGNING_KEY_BYTES:
            raise ValueError(f"JWT_SIGNING_KEY must have at least {MIN_SIGNING_KEY_BYTES} bytes")
        return key

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: EmailStr
