from dataclasses import dataclass

from tests.support.responses import read_items, read_json
from tests.support.users import UserClient

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}


@dataclass
class CompanyPortal:
    """Acts on one company as its admin."""

    admin: UserClient
    id: str

    @property
    def path(self):
        return f"/companies/{self.id}"

    async def create_meal_plan(self, **overrides):
        request = {"name": "Lunch", "amountCents": 1000, "period": "day", "allowedDays": [1, 2, 3, 4, 5]}
        return read_json(await self.admin.post(f"{self.path}/meal-plans", json=request | overrides))

    async def list_meal_plans(self):
        return read_items(await self.admin.get(f"{self.path}/meal-plans"))

    async def update_meal_plan(self, plan, **changes):
        return read_json(await self.admin.patch(f"{self.path}/meal-plans/{plan['id']}", json=changes))

    async def invite_people(self, *emails, plan=None):
        request = {"emails": emails, "mealPlanId": plan and plan["id"]}
        return read_json(await self.admin.post(f"{self.path}/invitations", json=request))

    async def add_member(self, client, plan=None):
        await self.invite_people(client.email, plan=plan)
        [invitation] = read_items(await client.get("/invitations"))
        read_json(await client.post(f"/invitations/{invitation['id']}/accept"))

    async def remove_member(self, client):
        read_json(await self.admin.delete(f"{self.path}/members/{client.user_id}"))

    async def grant_credit(self, client, **overrides):
        request = {"userIds": [client.user_id], "amountCents": 500, "expiresOn": "2027-01-31"}
        return read_json(await self.admin.post(f"{self.path}/credits", json=request | overrides))

    async def create_incentive(self, restaurant, **overrides):
        request = {"restaurantId": restaurant["id"], "bonusPercent": 20, "endsAt": "2027-01-31"}
        return read_json(await self.admin.post(f"{self.path}/incentives", json=request | overrides))

    async def get_spend(self, date_range=JANUARY):
        return read_json(await self.admin.get(f"{self.path}/spend", params=date_range))


async def create_company(admin, **overrides):
    request = {"name": "Northwind", "timeZone": "America/New_York"} | overrides
    return CompanyPortal(admin, read_json(await admin.post("/companies", json=request))["id"])


async def get_perks(client):
    return read_json(await client.get("/perks"))


async def get_remaining_cents(client):
    return (await get_perks(client))["remainingCents"]
