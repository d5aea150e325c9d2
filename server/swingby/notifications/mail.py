import logging

from swingby.adapters.errors import RecipientRejectedError
from swingby.adapters.interfaces import MailMessage
from swingby.core.context import Context
from swingby.outbox.service import TaskPayload, enqueue_task

logger = logging.getLogger(__name__)


class SendMailTask(TaskPayload):
    kind = "send_mail"

    message: MailMessage


def enqueue_mail(context: Context, message: MailMessage) -> None:
    enqueue_task(context, SendMailTask(message=message))


async def send_mail(context: Context, task: SendMailTask) -> None:
    try:
        await context.adapters.mailer.send_mail(task.message)
    except RecipientRejectedError as error:
        logger.warning("mail dropped, because a retry cannot succeed: %s", error)
