import pytest

from swingby.menu_import.errors import InvalidRowError
from swingby.menu_import.price_parsing import parse_price_cents


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("19.99", 1999),
        ("3,50", 350),
        ("4.5", 450),
        (".75", 75),
        ("0", 0),
        ("$12", 1200),
        ("R$ 18,00", 1800),
        ("14 zł", 1400),
        ("9.50 USD", 950),
        ("3,-", 300),
        ("1,250.00", 125_000),
        ("1.250,00 €", 125_000),
    ],
)
def test_parse_price_cents_reads_common_spellings(text, expected_cents):
    assert parse_price_cents(text) == expected_cents


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "missing_price"),
        ("$6/$7", "ambiguous_price"),
        ("6 7", "ambiguous_price"),
        ("8-10", "ambiguous_price"),
        ("1.250", "ambiguous_price"),
        ("variable", "invalid_price"),
        ("-4.00", "invalid_price"),
        ("50¢", "invalid_price"),
        ("5k", "invalid_price"),
        ("99999", "invalid_price"),
    ],
)
def test_parse_price_cents_refuses_a_missing_ambiguous_or_invalid_price(text, expected_code):
    with pytest.raises(InvalidRowError) as error:
        parse_price_cents(text)

    assert error.value.code == expected_code
