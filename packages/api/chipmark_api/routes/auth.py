from fastapi import APIRouter, BackgroundTasks, Depends, Response

from chipmark_api import schemas
from chipmark_api.routes.dependencies import Claims, ClientAddress, Context
from chipmark_api.services import authentication, expiry, password_reset, rate_limits, reset_mail, tokens


def limit_auth_requests(context: Context, client_address: ClientAddress) -> None:
    rate_limits.count_request(context, rate_limits.build_address_limit(context.settings, client_address=client_address))


def delete_expired_rows(context: Context) -> None:
    """Only /auth requests create rows that expire, so they also delete them, and the server needs no scheduler."""
    expiry.delete_expired_rows(context.database)


router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(limit_auth_requests), Depends(delete_expired_rows)])


@router.post("/signup")
def sign_up(context: Context, body: schemas.SignUpRequest) -> schemas.SignInResponse:
    return authentication.sign_up(context, email=body.email, password=body.password)


@router.post("/signin")
def sign_in(context: Context, client_address: ClientAddress, body: schemas.SignInRequest) -> schemas.SignInResponse:
    return authentication.sign_in_with_password(context, email=body.email, password=body.password, client_address=client_address)


@router.post("/google")
def sign_in_with_google(context: Context, body: schemas.GoogleSignInRequest) -> schemas.SignInResponse:
    return authentication.sign_in_with_google(context, id_token=body.id_token)


@router.post("/reset-request", status_code=202, response_class=Response)
def request_password_reset(context: Context, background_tasks: BackgroundTasks, body: schemas.ResetCodeRequest) -> None:
    """Replies 202 whether or not the account exists. The mail is sent after the response."""
    reset_code = password_reset.issue_reset_code(context, email=body.email)
    if reset_code is not None:
        mail = reset_mail.build_reset_mail(recipient=body.email, language=body.language, reset_code=reset_code)
        background_tasks.add_task(context.mailer.send_mail, mail)


@router.post("/reset-confirm")
def confirm_password_reset(context: Context, body: schemas.ResetConfirmRequest) -> schemas.SignInResponse:
    """Sets the password and revokes every earlier token of the account."""
    return password_reset.reset_password(context, email=body.email, reset_code=body.reset_code, password=body.password)


@router.post("/signout", status_code=204)
def sign_out(context: Context, claims: Claims) -> None:
    tokens.revoke_token(context.database, claims=claims)
