from dev.background_work import run_due_work
from tests.support.responses import read_json


async def purge_user(client, runtime):
    read_json(await client.post("/account/deletion"))
    await run_due_work(runtime)
