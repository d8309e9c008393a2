import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, EmailStr, Field, StringConstraints

from chipmark_api import limits
from chipmark_api.enums import Language
from chipmark_api.schemas.fields import WITHOUT_NUL_PATTERN
from chipmark_api.schemas.rows import AccountProfile


def normalize_reset_code(value: str) -> str:
    reset_code = re.sub(r"[\s-]", "", value)
    if not re.fullmatch(f"[0-9]{{{limits.RESET_CODE_LENGTH}}}", reset_code):
        raise ValueError(f"reset_code must have {limits.RESET_CODE_LENGTH} digits")
    return reset_code


def normalize_email(email: str) -> str:
    # Python's email package decodes MIME encoded words inside an address, which would send the mail to a different recipient.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email.lower()


# EmailStr trims surrounding whitespace.
Email = Annotated[EmailStr, AfterValidator(normalize_email)]
Password = Annotated[str, StringConstraints(max_length=limits.MAX_PASSWORD_LENGTH, pattern=WITHOUT_NUL_PATTERN), Field(repr=False)]
NewPassword = Annotated[Password, Field(min_length=limits.MIN_PASSWORD_LENGTH)]


class SignUpRequest(BaseModel):
    email: Email
    password: NewPassword


class SignInRequest(BaseModel):
    email: Email
    password: Password


class GoogleSignInRequest(BaseModel):
    id_token: str = Field(min_length=1, max_length=limits.MAX_ID_TOKEN_LENGTH, pattern=WITHOUT_NUL_PATTERN, repr=False)


class ResetCodeRequest(BaseModel):
    email: Email
    language: Language


class ResetConfirmRequest(BaseModel):
    email: Email
    reset_code: Annotated[str, AfterValidator(normalize_reset_code)] = Field(repr=False)
    password: NewPassword


class SignInResponse(BaseModel):
    access_token: str = Field(repr=False)
    email: str
    profile: AccountProfile
