from app.services.mailer import Mail


class FakeMailer:
    """Keeps mail in memory instead of sending it."""

    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    def send(self, mail: Mail) -> None:
        self.sent_mail.append(mail)

    def list_mail(self, to: str) -> list[Mail]:
        return [mail for mail in self.sent_mail if mail.to == to.strip().lower()]


class PrintingMailer(FakeMailer):
    def send(self, mail: Mail) -> None:
        super().send(mail)
        print(f"\nTo: {mail.to}\nSubject: {mail.subject}\n\n{mail.body}\n", flush=True)
