from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    PL = "pl"
    DE = "de"
    FR = "fr"
    ES = "es"
    CS = "cs"


class SessionMode(StrEnum):
    TARGET = "target"
    LEAPFROG = "leapfrog"


class Zone(StrEnum):
    HOLED = "holed"
    FT1 = "ft1"
    FT3 = "ft3"
    OUT = "out"


class LeapResult(StrEnum):
    MARK = "mark"
    FARTHER = "farther"
    NOT_FARTHER = "not_farther"
