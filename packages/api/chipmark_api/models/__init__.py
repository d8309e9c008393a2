from chipmark_api.models.accounts import AccessToken, Account, DeletedAccount, RateLimitCounter, ResetCode
from chipmark_api.models.base import Base
from chipmark_api.models.practice import Club, PracticeSession, Profile, SessionTombstone, Shot

__all__ = [
    "AccessToken",
    "Account",
    "Base",
    "Club",
    "DeletedAccount",
    "PracticeSession",
    "Profile",
    "RateLimitCounter",
    "ResetCode",
    "SessionTombstone",
    "Shot",
]
