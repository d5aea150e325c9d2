import asyncio
import logging
import ssl
import subprocess
import traceback
from dataclasses import replace
from email import message_from_bytes, policy

import pytest

from swingby.adapters.errors import MailUnavailableError, RecipientRejectedError
from swingby.adapters.interfaces import MailMessage
from swingby.adapters.smtp_mailer import SmtpMailer
from tests.support.servers import LOOPBACK_HOST, SHORT_TIMEOUT_SECONDS, reserve_closed_port, wait_for_result
from tests.support.smtp import serve_protocol, serve_smtp

SENDER = "Swingby <hello@example.org>"
MESSAGE = MailMessage("pat@example.com", "004217 – Café", "Your code is 004217\n.\nZoë\n")

# aiosmtpd reads its own deprecated attribute after each login.
pytestmark = pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -subj /CN=smtp.test "
        f"-addext subjectAltName=IP:{LOOPBACK_HOST} -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def untrusted_tls_context(certificate_directory):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_directory / "certificate.pem", certificate_directory / "key.pem")
    return context


@pytest.fixture
def trusted_tls_context(untrusted_tls_context, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    return untrusted_tls_context


async def send_mail(address, url_prefix="smtp://", **overrides):
    await SmtpMailer(f"{url_prefix}{address}", SENDER).send_mail(replace(MESSAGE, **overrides))


async def test_send_mail_delivers_the_message_intact():
    async with serve_smtp() as server:
        await send_mail(server.address)

    [envelope] = server.envelopes
    email = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("hello@example.org", [MESSAGE.to])
    assert (email["From"], email["To"], email["Subject"]) == (SENDER, MESSAGE.to, MESSAGE.subject)
    assert email["Message-ID"].endswith("@example.org>")
    assert email.get_content().splitlines() == MESSAGE.text.splitlines()


@pytest.mark.parametrize(
    ("scheme", "option_name"), [("smtp", "tls_context"), ("smtps", "implicit_tls_context")]
)
async def test_send_mail_logs_in_over_tls_with_decoded_credentials(trusted_tls_context, scheme, option_name):
    async with serve_smtp(**{option_name: trusted_tls_context}) as server:
        await send_mail(server.address, f"{scheme}://app%40example.org:p%2Fss@")

    assert server.credentials == [("app@example.org", "p/ss")]
    assert len(server.envelopes) == 1


@pytest.mark.parametrize("offers_starttls", [False, True])
async def test_send_mail_sends_no_credentials_without_trusted_tls(untrusted_tls_context, offers_starttls):
    async with serve_smtp(tls_context=untrusted_tls_context if offers_starttls else None) as server:
        with pytest.raises(MailUnavailableError):
            await send_mail(server.address, "smtp://app:password@")

    assert server.credentials == []


@pytest.mark.parametrize(
    ("address", "supports_smtputf8", "expected_recipient"),
    [
        ("pat@bücher.example.com", False, "pat@xn--bcher-kva.example.com"),
        ("zoë@example.com", True, "zoë@example.com"),
    ],
)
async def test_send_mail_delivers_to_an_international_address(address, supports_smtputf8, expected_recipient):
    async with serve_smtp(enable_SMTPUTF8=supports_smtputf8) as server:
        await send_mail(server.address, to=address)

    assert server.envelopes[0].rcpt_tos == [expected_recipient]


async def test_non_ascii_local_part_is_rejected_without_smtputf8():
    async with serve_smtp(enable_SMTPUTF8=False) as server:
        with pytest.raises(RecipientRejectedError):
            await send_mail(server.address, to="zoë@example.com")


@pytest.mark.parametrize(
    ("reply_code", "expected_error"),
    [
        (550, RecipientRejectedError),
        (451, MailUnavailableError),
        (530, MailUnavailableError),
        (554, MailUnavailableError),
    ],
)
async def test_refused_recipient_is_reported_without_the_address(reply_code, expected_error, caplog):
    caplog.set_level(logging.WARNING, logger="mail.log")  # The test server's own logger.
    caplog.set_level(logging.DEBUG)
    async with serve_smtp() as server:
        server.recipient_reply = f"{reply_code} <{MESSAGE.to}> refused"

        with pytest.raises(expected_error, match=str(reply_code)) as error_info:
            await send_mail(server.address)

    assert MESSAGE.to not in "".join(traceback.format_exception(error_info.value)) + caplog.text


async def test_server_that_never_answers_causes_a_timeout():
    async with serve_protocol(asyncio.Protocol) as address:
        mailer = SmtpMailer(f"smtp://{address}", SENDER, SHORT_TIMEOUT_SECONDS)

        with pytest.raises(MailUnavailableError, match="Timeout"):
            await wait_for_result(mailer.send_mail(MESSAGE))


async def test_refused_connection_is_a_failure():
    with reserve_closed_port() as address, pytest.raises(MailUnavailableError):
        await send_mail(address)
