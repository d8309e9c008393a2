from chipmark_api.errors import ApiError, ErrorCode
from chipmark_api.services.google_verifier import GoogleIdentity
from chipmark_api.services.mailer import Mail

DEV_GOOGLE_ID_TOKEN = "dev-google-id-token"
DEV_GOOGLE_IDENTITY = GoogleIdentity(subject="dev-google-subject", email="google-demo@example.com")


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}\n", flush=True)


class FakeGoogleVerifier:
    def verify_id_token(self, id_token: str) -> GoogleIdentity:
        if id_token != DEV_GOOGLE_ID_TOKEN:
            raise ApiError(
                ErrorCode.INVALID_GOOGLE_TOKEN, "id_token is not the dev token; set GOOGLE_CLIENT_IDS to verify real ones"
            )
        return DEV_GOOGLE_IDENTITY
