"""The arithmetic of paying part of an order from company balances."""

from collections.abc import Sequence
from fractions import Fraction
from math import ceil
from typing import NamedTuple


class Allocation(NamedTuple):
    # What one balance loses, and what the company pays of the order for it. The difference is the bonus.
    debit_cents: int
    covered_cents: int


def calculate_usable_cents(balance_cents: int, bonus_percent: int) -> int:
    return balance_cents * (100 + bonus_percent) // 100


def allocate_credit(
    balances_cents: Sequence[int], bonus_percent: int, perk_credit_cents: int
) -> list[Allocation]:
    """Split perk_credit_cents over balances_cents, emptying each before the next."""
    total_debit_cents = ceil(Fraction(perk_credit_cents * 100, 100 + bonus_percent))
    allocations = []
    debited_cents = covered_cents = 0
    for balance_cents in balances_cents:
        debit_cents = min(balance_cents, total_debit_cents - debited_cents)
        debited_cents += debit_cents
        # Rounding the running total, not each part, makes the parts add up exactly.
        new_covered_cents = min(calculate_usable_cents(debited_cents, bonus_percent), perk_credit_cents)
        allocations.append(Allocation(debit_cents, new_covered_cents - covered_cents))
        covered_cents = new_covered_cents
    return allocations
