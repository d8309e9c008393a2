from dataclasses import dataclass

from chipmark_api.config import Settings
from chipmark_api.database import Database
from chipmark_api.services.google_verifier import GoogleVerifier
from chipmark_api.services.hashing import PasswordHasher
from chipmark_api.services.mailer import Mailer


@dataclass(frozen=True)
class AppContext:
    """The objects that live as long as the worker process."""

    settings: Settings
    database: Database
    password_hasher: PasswordHasher
    mailer: Mailer
    google_verifier: GoogleVerifier
