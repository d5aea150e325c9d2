import re
from decimal import Decimal

from swingby.core.field_types import MAX_AMOUNT_CENTS
from swingby.menu_import.errors import InvalidRowError
from swingby.menu_import.schemas import RowErrorCode

# Subunits and multipliers (50¢, 50p, 5k) are left out on purpose: dropping them would change the amount.
_CURRENCY = (
    r"[a-z]{0,2}[$€£¥₹₺₪₴₱₩]"
    r"|usd|eur|gbp|cad|aud|nzd|chf|pln|brl|mxn|sek|nok|dkk|inr"
    r"|zł|zl|kr\.?|kč|fr\.?|rs\.?|lei"
)
_CURRENCY_AFFIX = re.compile(rf"^(?:{_CURRENCY}) ?| ?(?:{_CURRENCY})$", re.IGNORECASE)
_PLAIN_NUMBER = re.compile(r"(?P<whole>[0-9]*)(?:[.,](?P<fraction>[0-9]{1,2})(?:00)?|[.,][-–—]?)?")
_GROUPED_NUMBER = re.compile(
    r"(?P<whole>[0-9]{1,2}(?P<separator>[ ,.'’])[0-9]{3})(?:(?!(?P=separator))[.,](?P<fraction>[0-9]{1,2}))?"
)
# "1.250" is 1250 in some countries and 1.25 in others.
_THREE_DECIMALS = re.compile(r"[0-9]+[.,][0-9]{3}")


def parse_price_cents(text: str) -> int:
    """Parse a price as people write it: "4.5", "$19.99", "R$ 18,00", "14 zł", "3,-" or "1,250.00"."""
    if not text:
        raise InvalidRowError(RowErrorCode.MISSING_PRICE)
    number = _CURRENCY_AFFIX.sub("", text.lstrip("'"))
    if _THREE_DECIMALS.fullmatch(number):
        raise InvalidRowError(RowErrorCode.AMBIGUOUS_PRICE, text)

    match = _PLAIN_NUMBER.fullmatch(number) or _GROUPED_NUMBER.fullmatch(number)
    if match is None or not (match["whole"] or match["fraction"]):
        has_several_amounts = len(re.findall(r"[0-9][0-9.,]*", text)) > 1
        raise InvalidRowError(
            RowErrorCode.AMBIGUOUS_PRICE if has_several_amounts else RowErrorCode.INVALID_PRICE, text
        )

    whole_digits = re.sub("[^0-9]", "", match["whole"])
    price_cents = Decimal(f"0{whole_digits}.{match['fraction'] or 0}") * 100
    if price_cents > MAX_AMOUNT_CENTS:
        raise InvalidRowError(RowErrorCode.INVALID_PRICE, text)
    return int(price_cents)


def is_price(text: str) -> bool:
    try:
        parse_price_cents(text)
    except InvalidRowError:
        return False
    return True
