import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from swingby.teams.invite_codes import INVITE_CODES_PER_USER
from tests.support.account_deletion import purge_user
from tests.support.pagination import read_all_pages
from tests.support.responses import read_error, read_items, read_json
from tests.support.runs import create_team


async def join_team(client, invite_code):
    return await client.post("/teams/join", json={"inviteCode": invite_code})


async def preview_team(client, invite_code):
    return await client.post("/teams/preview", json={"inviteCode": invite_code})


async def test_create_team_replaces_a_taken_invite_code(customer, other_customer):
    teams = [await create_team(client, inviteCode="LUNCH2") for client in (customer, other_customer)]

    assert [team["inviteCode"] == "LUNCH2" for team in teams] == [True, False]


async def test_create_team_with_a_repeated_id_returns_the_existing_team(customer):
    team = await create_team(customer, id=str(uuid4()))

    assert await create_team(customer, id=team["id"]) == team


async def test_concurrent_creations_with_one_id_return_one_team(customer):
    team_id = str(uuid4())

    teams = await asyncio.gather(*(create_team(customer, id=team_id) for _ in range(4)))

    assert teams == read_items(await customer.get("/teams")) * 4


async def test_create_team_with_the_id_of_another_users_team_returns_404(owner, team):
    response = await owner.post("/teams", json={"id": team["id"], "name": "Sales"})

    assert read_error(response) == (404, "not_found")


async def test_preview_team_returns_only_the_name_and_member_count(owner, team):
    response = await preview_team(owner, team["inviteCode"])

    assert read_json(response) == {"name": "Design team", "memberCount": 3}


async def test_preview_team_with_an_unknown_code_returns_404(customer):
    assert read_error(await preview_team(customer, "ZZZZZZ")) == (404, "invalid_invite_code")


async def test_preview_team_shares_the_rate_limit_of_joining(owner, team):
    for _ in range(INVITE_CODES_PER_USER.max_count):
        await join_team(owner, "000000")

    assert read_error(await preview_team(owner, team["inviteCode"])) == (429, "rate_limited")


async def test_join_team_ignores_case_and_surrounding_spaces(owner, team):
    response = await join_team(owner, f" {team['inviteCode'].lower()} ")

    assert read_json(response)["id"] == team["id"]


async def test_join_team_twice_adds_one_member(customer, team):
    assert read_json(await join_team(customer, team["inviteCode"]))["memberCount"] == 3


async def test_join_team_with_an_unknown_code_returns_404(customer):
    assert read_error(await join_team(customer, "ZZZZZZ")) == (404, "invalid_invite_code")


async def test_join_team_is_rate_limited_after_wrong_guesses(owner, team):
    for _ in range(INVITE_CODES_PER_USER.max_count):
        await join_team(owner, "000000")

    assert read_error(await join_team(owner, team["inviteCode"])) == (429, "rate_limited")


async def test_rotated_invite_code_no_longer_works(runner, owner, team):
    read_json(await runner.post(f"/teams/{team['id']}/invite-code", json={}))

    assert read_error(await join_team(owner, team["inviteCode"])) == (404, "invalid_invite_code")


async def test_rotate_invite_code_requires_the_owner(customer, team):
    response = await customer.post(f"/teams/{team['id']}/invite-code", json={})

    assert read_error(response) == (403, "owner_required")


async def test_members_are_paged_by_name(customer, team):
    members = await read_all_pages(customer, f"/teams/{team['id']}/members", limit=2)

    assert [member["displayName"] for member in members] == ["Maya Okafor", "Priya Nair", "Sam Rivera"]


@pytest.mark.parametrize("path_suffix", ["", "/members"])
async def test_team_returns_404_to_a_non_member(owner, team, path_suffix):
    assert read_error(await owner.get(f"/teams/{team['id']}{path_suffix}")) == (404, "not_found")


async def test_owner_removes_a_member(runner, customer, team):
    await runner.delete(f"/teams/{team['id']}/members/{customer.user_id}")

    assert read_items(await customer.get("/teams")) == []


async def test_member_cannot_remove_another_member(customer, other_customer, team):
    response = await customer.delete(f"/teams/{team['id']}/members/{other_customer.user_id}")

    assert read_error(response) == (403, "owner_required")


async def test_team_is_deleted_when_its_last_member_leaves(customer):
    team = await create_team(customer)

    await customer.delete(f"/teams/{team['id']}/members/{customer.user_id}")

    assert read_error(await join_team(customer, team["inviteCode"])) == (404, "invalid_invite_code")


async def test_purged_owners_team_passes_to_its_longest_standing_member(
    runner, customer, other_customer, clock, runtime
):
    team = await create_team(runner, customer)
    clock.advance_time(timedelta(days=1))
    await join_team(other_customer, team["inviteCode"])

    await purge_user(runner, runtime)

    members = read_items(await customer.get(f"/teams/{team['id']}/members"))
    assert [member["userId"] for member in members if member["isOwner"]] == [customer.user_id]
