from uuid import uuid4

from swingby.accounts.models import PlaceKind, User
from swingby.accounts.saved_places import save_place
from swingby.accounts.schemas import SavedPlaceRequest
from swingby.accounts.sign_in import get_or_create_user
from swingby.core.context import Context
from swingby.payments.schemas import PaymentMethodCreate
from swingby.payments.wallet import add_payment_method

CUSTOMER_NAMES_BY_EMAIL = {
    "sam@example.com": "Sam Rivera",
    "maya@example.com": "Maya Okafor",
    "priya@example.com": "Priya Nair",
    "jon@example.com": "Jon Keller",
}
WORK_PLACE = SavedPlaceRequest(
    address="415 Mission St, San Francisco, CA 94105", lat=37.79002, lng=-122.39681
)
HOME_PLACE = SavedPlaceRequest(
    address="230 Brannan St, San Francisco, CA 94107", lat=37.78323, lng=-122.39022
)


async def create_user(context: Context, email: str, display_name: str) -> User:
    user = await get_or_create_user(context, email)
    user.display_name = display_name
    return user


async def seed_customers(context: Context) -> list[User]:
    return [await create_customer(context, email, name) for email, name in CUSTOMER_NAMES_BY_EMAIL.items()]


async def create_customer(context: Context, email: str, display_name: str) -> User:
    customer = await create_user(context, email, display_name)
    await save_place(context.session, customer, PlaceKind.WORK, WORK_PLACE)
    await save_place(context.session, customer, PlaceKind.HOME, HOME_PLACE)
    card = PaymentMethodCreate(
        provider_ref=f"fake_4242_{uuid4()}",
        brand="Visa",
        last4="4242",
        exp_month=12,
        exp_year=context.now.year + 4,
    )
    await add_payment_method(context, customer, card)
    return customer
