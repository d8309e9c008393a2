from uuid import UUID

from sqlalchemy.orm import Session

from chipmark_api import models, schemas
from chipmark_api.errors import AccountDeletedError


def get_profile(transaction: Session, *, user_id: UUID, for_update: bool = False) -> models.Profile:
    profile = transaction.get(models.Profile, user_id, with_for_update=for_update)
    if profile is None:
        raise AccountDeletedError
    return profile


def serialize_profile(profile: models.Profile) -> schemas.AccountProfile:
    return schemas.AccountProfile.model_validate(profile, from_attributes=True)
