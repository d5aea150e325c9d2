import asyncio
import re

import httpx

from tests.support.responses import read_json

EMAIL = "pat@example.com"


class SignInClient(httpx.AsyncClient):
    """An HTTP client that signs in through the API, with the codes that the fake mailer received."""

    def __init__(self, app, client_ip="127.0.0.1"):
        super().__init__(
            transport=httpx.ASGITransport(app, client=(client_ip, 1024)), base_url="http://api.test"
        )
        self._mailer = app.state.runtime.adapters.mailer

    async def request_code(self, email=EMAIL):
        return await self.post("/auth/code", json={"email": email})

    async def fetch_code(self, email=EMAIL):
        read_json(await self.request_code(email))
        return re.search(r"\b\d{6}\b", self._mailer.messages[-1].text).group()

    async def verify_code(self, code, email=EMAIL):
        return await self.post("/auth/verify", json={"email": email, "code": code})

    async def verify_wrong_codes(self, correct_code, attempt_count):
        wrong_code = "111111" if correct_code == "000000" else "000000"
        return await asyncio.gather(*(self.verify_code(wrong_code) for _ in range(attempt_count)))

    async def sign_in(self, email=EMAIL):
        """Return {token, user}, and send the token with every later request."""
        body = read_json(await self.verify_code(await self.fetch_code(email), email))
        self.headers["Authorization"] = f"Bearer {body['token']}"
        return body
