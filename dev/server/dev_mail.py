from windrow.mail.schemas import Mail


class TerminalMailQueue:
    """Prints each mail, so that `npm run dev` needs no Redis, worker or SMTP server."""

    def check_connection(self) -> None:
        """The terminal is always available."""

    def enqueue_mail(self, mail: Mail) -> None:
        lines = [f"Mail to {mail.recipient}: {mail.subject}", mail.introduction, mail.code, mail.instructions]
        print("", "\n  ".join(line for line in lines if line), "", sep="\n", flush=True)
