"""The production entry point: uvicorn swingby.main:app"""

import gc

from swingby.adapters.gorush_push_service import GorushPushService
from swingby.adapters.http_card_vault import HttpCardVault
from swingby.adapters.interfaces import Adapters
from swingby.adapters.smtp_mailer import SmtpMailer
from swingby.adapters.system_clock import SystemClock
from swingby.application import create_app
from swingby.core.json_logging import configure_logging
from swingby.core.settings import ProductionEnvironment, Settings, load_environment

environment = load_environment(ProductionEnvironment)
configure_logging()

app = create_app(
    Settings(
        database_url=environment.database_url,
        secret_key=environment.secret_key,
        media_directory=environment.media_directory,
        currency=environment.currency,
    ),
    Adapters(
        card_vault=HttpCardVault(
            environment.card_vault_url, environment.card_vault_api_key, environment.currency
        ),
        push_service=GorushPushService(environment.push_gateway_url, environment.ios_bundle_id),
        mailer=SmtpMailer(environment.smtp_url, environment.mail_from),
        clock=SystemClock(),
    ),
)

# What start-up created lives as long as the process, so garbage collections need not scan it.
gc.freeze()
