from pydantic import Field, SecretStr

from chipmark_api.config import Settings

UNLIMITED_AUTH_REQUESTS = 1_000_000_000


class DevSettings(Settings):
    """Settings with defaults that need no environment. The signing key is public."""

    database_url: str = Field(default="postgresql:///chipmark", repr=False)
    jwt_signing_key: SecretStr = SecretStr("public-signing-key-for-development-only")
