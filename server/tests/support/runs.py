from tests.support.orders import place_order
from tests.support.responses import read_json


async def create_team(owner, *members, **overrides):
    team = read_json(await owner.post("/teams", json={"name": "Design team"} | overrides))
    for member in members:
        read_json(await member.post("/teams/join", json={"inviteCode": team["inviteCode"]}))
    return team


def build_run_request(team, restaurant, **overrides):
    return {"teamId": team["id"], "restaurantId": restaurant["id"], "cutoffMinutes": 10} | overrides


async def start_run(runner, team, restaurant, **overrides):
    return read_json(await runner.post("/runs", json=build_run_request(team, restaurant, **overrides)))


async def get_run(client, run):
    return read_json(await client.get(f"/runs/{run['id']}"))


async def send_run(runner, run):
    return read_json(await runner.post(f"/runs/{run['id']}/send"))


async def post_run_action(staff, run, action):
    return await staff.post(
        f"/merchant/runs/{run['id']}/{action}", json={"prepMinutes": 10, "reason": "Busy"}
    )


async def apply_run_actions(staff, run, *actions):
    for action in actions:
        read_json(await post_run_action(staff, run, action))


async def complete_run(staff, runner, members, team, menu_item, **overrides):
    """Start a run in which each member orders menu_item, and take it through to collected."""
    run = await start_run(runner, team, {"id": menu_item["restaurantId"]}, **overrides)
    for member in members:
        await place_order(member, menu_item, runId=run["id"])
    await send_run(runner, run)
    await apply_run_actions(staff, run, "accept", "ready", "collect")
    return run


async def get_points_balance(client):
    return read_json(await client.get("/rewards"))["pointsBalance"]
