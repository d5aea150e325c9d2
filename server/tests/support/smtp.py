import asyncio
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, AuthResult

from tests.support.servers import LOOPBACK_HOST


class SmtpStub:
    """An aiosmtpd handler that records credentials and messages."""

    def __init__(self):
        self.address = None
        self.recipient_reply = "250 OK"
        self.envelopes = []
        self.credentials = []

    def record_credentials(self, _server, _session, _envelope, _mechanism, auth_data):
        self.credentials.append((auth_data.login.decode(), auth_data.password.decode()))
        return AuthResult(success=True)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@asynccontextmanager
async def serve_protocol(protocol_factory, ssl_context=None):
    """Yield the host:port of a TCP server."""
    loop = asyncio.get_running_loop()
    async with await loop.create_server(protocol_factory, LOOPBACK_HOST, 0, ssl=ssl_context) as server:
        yield f"{LOOPBACK_HOST}:{server.sockets[0].getsockname()[1]}"


@asynccontextmanager
async def serve_smtp(implicit_tls_context=None, **smtp_options):
    """The server offers AUTH without TLS too, so that only the client can prevent a plain login."""
    stub = SmtpStub()

    def create_protocol():
        return SMTP(
            stub,
            hostname="smtp.test",
            authenticator=stub.record_credentials,
            auth_require_tls=False,
            **smtp_options,
        )

    async with serve_protocol(create_protocol, implicit_tls_context) as stub.address:
        yield stub
