import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib
from email_validator import validate_email

from swingby.adapters.errors import MailUnavailableError, RecipientRejectedError
from swingby.adapters.interfaces import MailMessage

TIMEOUT_SECONDS = 10
# Other permanent replies, such as 530 and 554, report a fault in the relay's set-up, not in the address.
BAD_RECIPIENT_REPLY_CODES = (501, 550, 551, 552, 553, 556)


class SmtpMailer:
    """Sends through smtp://[user:password@]host[:port] (STARTTLS) or smtps:// (implicit TLS)."""

    def __init__(self, smtp_url: str, sender: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender
        self._sender_domain = parseaddr(sender)[1].rpartition("@")[2]
        self._timeout_seconds = timeout_seconds

    async def send_mail(self, message: MailMessage) -> None:
        # In its ASCII form, an international domain needs no SMTPUTF8 support.
        recipient = validate_email(message.to, check_deliverability=False).ascii_email or message.to
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole delivery.
            async with asyncio.timeout(self._timeout_seconds):
                await self._deliver_email(self._build_email(recipient, message))
        # The causes are dropped because their text holds the recipient's address.
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code in BAD_RECIPIENT_REPLY_CODES:
                raise RecipientRejectedError(f"SMTP server refused the recipient: {reply_code}") from None
            raise MailUnavailableError(f"SMTP server answered RCPT with {reply_code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            if isinstance(error, aiosmtplib.SMTPNotSupported) and not recipient.isascii():
                raise RecipientRejectedError("SMTP server does not accept a non-ASCII recipient") from None
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from None

    async def _deliver_email(self, email: EmailMessage) -> None:
        uses_implicit_tls = self._url.scheme == "smtps"
        requires_starttls = bool(self._url.username) and not uses_implicit_tls
        await aiosmtplib.send(
            email,
            hostname=self._url.hostname,
            port=self._url.port,
            username=unquote(self._url.username) if self._url.username else None,
            password=unquote(self._url.password) if self._url.password else None,
            # The default costs a reverse DNS lookup for each message.
            local_hostname=self._sender_domain,
            use_tls=uses_implicit_tls,
            # True keeps credentials off a plain connection; None upgrades when the server offers it.
            start_tls=True if requires_starttls else None,
            timeout=self._timeout_seconds,
        )

    def _build_email(self, recipient: str, message: MailMessage) -> EmailMessage:
        email = EmailMessage()
        email["From"] = self._sender
        email["To"] = recipient
        email["Subject"] = message.subject
        email["Date"] = formatdate(usegmt=True)
        email["Message-ID"] = make_msgid(domain=self._sender_domain)
        email.set_content(message.text)
        return email
