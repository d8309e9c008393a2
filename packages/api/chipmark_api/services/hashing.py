import hmac
import unicodedata

from passlib.context import CryptContext

from chipmark_api.config import Settings


def normalize_password(password: str) -> str:
    """Keyboards encode the same accented letter as one code point or as two."""
    return unicodedata.normalize("NFC", password)


class PasswordHasher:
    def __init__(self, *, rounds: int) -> None:
        # bcrypt alone reads only the first 72 bytes of a password.
        self._crypt_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)

    def hash_password(self, password: str) -> str:
        return self._crypt_context.hash(normalize_password(password))

    def verify_password(self, password: str, password_hash: str | None) -> bool:
        """When password_hash is None, passlib verifies a dummy hash, so an unknown email takes as long as a known one."""
        return self._crypt_context.verify(normalize_password(password), password_hash)


def calculate_keyed_hash(settings: Settings, value: str) -> str:
    """For values with little entropy, which an unkeyed hash in a leaked database would not protect."""
    return hmac.new(settings.jwt_signing_key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()
