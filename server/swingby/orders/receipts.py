from datetime import timedelta
from functools import partial
from uuid import UUID

from swingby.accounts.models import User
from swingby.adapters.interfaces import MailMessage
from swingby.core.context import Context
from swingby.core.formatting import format_amount, format_clock_time, format_date
from swingby.notifications.mail import enqueue_mail
from swingby.orders.errors import ReceiptUnavailableError
from swingby.orders.history import get_own_order
from swingby.orders.models import Order
from swingby.orders.schemas import OrderLine, ReceiptResponse
from swingby.rate_limits.service import RateLimit, enforce_rate_limit

RECEIPT_MAILS_PER_USER = RateLimit("receipt_mails_per_user", 60, timedelta(hours=1))


async def get_receipt(context: Context, user: User, order_id: UUID) -> ReceiptResponse:
    order, restaurant = await get_own_order(context, user, order_id)
    if order.accepted_at is None:
        raise ReceiptUnavailableError(order)

    paid_at = order.accepted_at.astimezone(restaurant.zone_info)
    paragraphs = [
        [restaurant.name, restaurant.address, f"{format_date(paid_at)}, {format_clock_time(paid_at)}"],
        [_format_line(line, context.settings.currency) for line in order.lines],
        _format_amounts(order, context.settings.currency),
        [f"Ordered by {user.display_name or user.email} with Swingby", f"Order {order.id}"],
    ]
    if order.refunded_at:
        refunded_at = order.refunded_at.astimezone(restaurant.zone_info)
        paragraphs.insert(0, [f"REFUNDED on {format_date(refunded_at)}"])
    return ReceiptResponse(
        title=f"Your receipt from {restaurant.name}, {format_date(paid_at)}",
        text="\n\n".join("\n".join(paragraph) for paragraph in paragraphs) + "\n",
    )


async def mail_receipt(context: Context, user: User, order_id: UUID) -> None:
    await enforce_rate_limit(context, RECEIPT_MAILS_PER_USER, user.id)
    receipt = await get_receipt(context, user, order_id)
    enqueue_mail(context, MailMessage(user.email, receipt.title, receipt.text))
    await context.session.commit()


def _format_line(line: OrderLine, currency: str) -> str:
    options = f" ({', '.join(line.option_names)})" if line.option_names else ""
    amount = format_amount(line.quantity * line.unit_price_cents, currency)
    return f"{line.quantity} × {line.name}{options}: {amount}"


def _format_amounts(order: Order, currency: str) -> list[str]:
    format_cents = partial(format_amount, currency=currency)
    rows = [f"Subtotal: {format_cents(order.subtotal_cents)}", f"Tax: {format_cents(order.tax_cents)}"]
    if order.perk_credit_cents:
        rows.append(f"Company credit: -{format_cents(order.perk_credit_cents)}")
    if order.stamp_reward_cents:
        rows.append(f"Stamp reward: -{format_cents(order.stamp_reward_cents)}")
    rows.append(f"Total: {format_cents(order.total_cents)}")
    if order.card:
        rows.append(f"Paid with the {order.card.label} card ending {order.card.last4}")
    return rows
