from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from app.schemas.base import ApiModel, Email, Timezone
from app.schemas.records import Text
from app.schemas.users import UserRecord

MAX_DISPLAY_NAME_LENGTH = 80


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def truncate_display_name(name: str) -> str:
    return name.strip()[:MAX_DISPLAY_NAME_LENGTH]


NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
Token = Annotated[str, StringConstraints(min_length=1, max_length=4096)]
MailedCode = Annotated[str, StringConstraints(max_length=32), AfterValidator(remove_whitespace)]
# The user cannot edit the name that Apple supplies, so a long one must not fail the sign-in.
AppleName = Annotated[
    Text, StringConstraints(max_length=500), AfterValidator(truncate_display_name)
]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    timezone: Timezone


class SignInRequest(ApiModel):
    email: Email
    password: Annotated[str, StringConstraints(max_length=128)]


class AppleSignInRequest(ApiModel):
    identity_token: Token
    authorization_code: Token | None = None
    nonce: Token
    timezone: Timezone
    display_name: AppleName | None = None


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class ForgotPasswordRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    email: Email
    reset_code: MailedCode
    password: NewPassword


class ConfirmEmailRequest(ApiModel):
    confirmation_code: MailedCode


class AuthResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserRecord
