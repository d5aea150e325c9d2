"""The push notifications about a run, in the users' words. runner is None once their account is deleted."""

from swingby.accounts.models import User
from swingby.adapters.interfaces import PushMessage
from swingby.core.formatting import format_clock_time, format_count
from swingby.restaurants.models import Restaurant
from swingby.runs.models import Run


def _build_push(run: Run, push_type: str, title: str, body: str) -> PushMessage:
    return PushMessage(
        title, body, {"type": push_type, "runId": str(run.id)}, collapse_id=f"{push_type}:{run.id}"
    )


def _get_first_name(user: User | None) -> str:
    return user.display_name.split()[0] if user and user.display_name else "A colleague"


def build_run_started_push(run: Run, runner: User, restaurant: Restaurant) -> PushMessage:
    cutoff_time = format_clock_time(run.cutoff_at.astimezone(restaurant.zone_info))
    title = f"{_get_first_name(runner)} is going to {restaurant.name}"
    return _build_push(run, "run_started", title, f"Add your order by {cutoff_time}.")


def build_run_cancelled_push(run: Run, runner: User) -> PushMessage:
    title = f"{_get_first_name(runner)} cancelled the run"
    return _build_push(run, "run_cancelled", title, "Your order is cancelled too. Nothing was charged.")


def build_no_colleague_orders_push(run: Run) -> PushMessage:
    body = "Your own order has gone to the kitchen." if run.detached_order_id else "The run is closed."
    return _build_push(run, "run_cancelled", "Nobody else ordered this time", body)


def build_no_orders_remain_push(run: Run, restaurant: Restaurant) -> PushMessage:
    return _build_push(
        run, "run_cancelled", "Your run is off", f"There is nothing left to collect at {restaurant.name}."
    )


def build_runner_left_push(run: Run) -> PushMessage:
    body = f"One of you needs to collect the food, with code {run.pickup_code}."
    return _build_push(run, "run_runner_left", "Your runner has left Swingby", body)


def build_runner_ready_push(run: Run, restaurant: Restaurant, order_count: int) -> PushMessage:
    body = f"Collect {format_count(order_count, 'bag')} at {restaurant.name} with code {run.pickup_code}."
    return _build_push(run, "run_ready", "Your run is ready", body)


def build_member_ready_push(run: Run, runner: User | None, restaurant: Restaurant) -> PushMessage:
    collector = f"{_get_first_name(runner)} will" if runner else "One of you needs to"
    body = f"{collector} collect it from {restaurant.name}."
    return _build_push(run, "run_ready", "Your food is ready", body)


def build_run_collected_push(run: Run, runner: User | None) -> PushMessage:
    drop_off = f" Drop-off: {run.drop_off_note}" if run.drop_off_note else ""
    body = f"{_get_first_name(runner)} has collected it.{drop_off}"
    return _build_push(run, "run_collected", "Your food is on its way", body)


def build_gift_push(run: Run, giver: User, amount: int) -> PushMessage:
    title = f"{_get_first_name(giver)} says thanks"
    return _build_push(run, "run_gift", title, f"You got {format_count(amount, 'point')} for your run.")
