from uuid import uuid4

from starlette.status import WS_1013_TRY_AGAIN_LATER

from swingby.events.hub import MAX_QUEUED_MESSAGES, Subscription


def test_subscription_closes_when_its_queue_is_full():
    subscription = Subscription(uuid4())

    for _ in range(MAX_QUEUED_MESSAGES * 2):
        subscription.send_text("event")

    messages = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert messages == ["event"] * MAX_QUEUED_MESSAGES + [WS_1013_TRY_AGAIN_LATER]
