from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib

from swingby.adapters.errors import MailUnavailableError, RecipientRejectedError
from swingby.adapters.interfaces import MailMessage

TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpMailer:
    """Sends through smtp://[user:password@]host[:port] (STARTTLS) or smtps:// (implicit TLS)."""

    def __init__(self, smtp_url: str, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender

    async def send_mail(self, message: MailMessage) -> None:
        uses_implicit_tls = self._url.scheme == "smtps"
        requires_starttls = bool(self._url.username) and not uses_implicit_tls
        try:
            await aiosmtplib.send(
                self._build_email(message),
                hostname=self._url.hostname,
                port=self._url.port,
                username=unquote(self._url.username) if self._url.username else None,
                password=unquote(self._url.password) if self._url.password else None,
                use_tls=uses_implicit_tls,
                # True keeps credentials off a plain connection; None upgrades when the server offers it.
                start_tls=True if requires_starttls else None,
                timeout=TIMEOUT_SECONDS,
            )
        # The causes are dropped because their text holds the recipient's address.
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code >= FIRST_PERMANENT_REPLY_CODE:
                raise RecipientRejectedError(f"SMTP server refused the recipient: {reply_code}") from None
            raise MailUnavailableError(f"SMTP server deferred the recipient: {reply_code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from None

    def _build_email(self, message: MailMessage) -> EmailMessage:
        sender_domain = parseaddr(self._sender)[1].rpartition("@")[2]
        email = EmailMessage()
        email["From"] = self._sender
        email["To"] = message.to
        email["Subject"] = message.subject
        email["Date"] = formatdate(usegmt=True)
        email["Message-ID"] = make_msgid(domain=sender_domain)
        email.set_content(message.text)
        return email
