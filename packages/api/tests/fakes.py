import re


class RecordingMailer:
    def __init__(self):
        self.sent_mails = []

    async def send_mail(self, mail):
        self.sent_mails.append(mail)

    def get_last_reset_code(self):
        return re.search(r"^\d+$", self.sent_mails[-1].body, re.MULTILINE).group()
