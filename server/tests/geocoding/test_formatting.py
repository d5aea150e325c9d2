import pytest

from swingby.geocoding.formatting import format_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("02ND ST", "2nd St"),
        ("OFARRELL ST", "O'Farrell St"),
        ("O'MALLEY RD", "O'Malley Rd"),
        ("MCALLISTER ST", "McAllister St"),
        ("ST MARY'S AVE NW", "St Mary's Ave NW"),
        ("Rue de la Paix", "Rue de la Paix"),
    ],
)
def test_format_name_capitalizes_a_name(name, expected):
    assert format_name(name) == expected
