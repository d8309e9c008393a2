from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase

from chipmark_api.enums import Language, LeapResult, SessionMode, Zone


def build_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Stores the members' values; SQLAlchemy's default is their names."""
    return Enum(enum_class, name=name, values_callable=lambda members: [member.value for member in members])


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {
        str: Text,
        datetime: DateTime(timezone=True),
        Language: build_enum_type(Language, "profile_language"),
        SessionMode: build_enum_type(SessionMode, "session_mode"),
        Zone: build_enum_type(Zone, "shot_zone"),
        LeapResult: build_enum_type(LeapResult, "shot_leap_result"),
    }
