from dataclasses import dataclass

from chipmark_api.enums import Language
from chipmark_api.services.mailer import Mail
from chipmark_api.services.password_reset import RESET_CODE_LIFETIME_MINUTES


@dataclass(frozen=True)
class ResetMailTemplate:
    subject: str
    instruction: str
    expiry_notice: str
    unrequested_notice: str


TEMPLATES = {
    Language.EN: ResetMailTemplate(
        subject="Your Chipmark password reset code",
        instruction="Enter this code in Chipmark to choose a new password:",
        expiry_notice="The code works once and is valid for {minutes} minutes.",
        unrequested_notice="If you didn't ask for it, ignore this email. Your password stays the same.",
    ),
    Language.PL: ResetMailTemplate(
        subject="Twój kod do zmiany hasła w Chipmark",
        instruction="Wpisz ten kod w aplikacji Chipmark, aby ustawić nowe hasło:",
        expiry_notice="Kod jest jednorazowy i ważny przez {minutes} minut.",
        unrequested_notice="Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Hasło pozostanie bez zmian.",
    ),
    Language.DE: ResetMailTemplate(
        subject="Dein Code für ein neues Chipmark-Passwort",
        instruction="Gib diesen Code in Chipmark ein, um ein neues Passwort festzulegen:",
        expiry_notice="Der Code ist {minutes} Minuten gültig und funktioniert nur einmal.",
        unrequested_notice="Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt unverändert.",
    ),
    Language.FR: ResetMailTemplate(
        subject="Votre code de réinitialisation Chipmark",
        instruction="Saisissez ce code dans Chipmark pour choisir un nouveau mot de passe\N{NO-BREAK SPACE}:",
        expiry_notice="Ce code à usage unique est valable {minutes} minutes.",
        unrequested_notice="Si vous ne l\u2019avez pas demandé, ignorez cet e-mail. Votre mot de passe reste inchangé.",
    ),
    Language.ES: ResetMailTemplate(
        subject="Tu código para restablecer la contraseña de Chipmark",
        instruction="Introduce este código en Chipmark para elegir una contraseña nueva:",
        expiry_notice="El código es de un solo uso y caduca en {minutes} minutos.",
        unrequested_notice="Si no lo has solicitado, ignora este correo. Tu contraseña no cambiará.",
    ),
    Language.CS: ResetMailTemplate(
        subject="Váš kód pro obnovení hesla v aplikaci Chipmark",
        instruction="Zadejte tento kód v aplikaci Chipmark a nastavte si nové heslo:",
        expiry_notice="Kód je jednorázový a platí {minutes} minut.",
        unrequested_notice="Pokud jste o něj nežádali, tento e-mail ignorujte. Vaše heslo se nezmění.",
    ),
}


def build_reset_mail(*, recipient: str, language: Language, reset_code: str) -> Mail:
    template = TEMPLATES[language]
    expiry_notice = template.expiry_notice.format(minutes=RESET_CODE_LIFETIME_MINUTES)
    body = "\n\n".join([template.instruction, reset_code, expiry_notice, template.unrequested_notice])
    return Mail(recipient=recipient, subject=template.subject, body=body)
