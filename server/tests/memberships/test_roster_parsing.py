import pytest

from swingby.memberships.errors import AmbiguousEmailColumnError, NoEmailColumnError
from swingby.memberships.roster_parsing import parse_roster


def parse_lines(*lines):
    return parse_roster("\n".join(lines).encode())


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["User Name,Display Name", "Ada@Example.com,Ada King"], id="user_name"),
        pytest.param(
            [
                "Manager Email,Recovery Email,Email Address [Required]",
                "m@example.com,r@example.com,ada@example.com",
            ],
            id="other_peoples_addresses",
        ),
        pytest.param(["Home Email;WORK E-MAIL", "h@example.com;ada@example.com"], id="work_before_home"),
        pytest.param(
            ["Exported by,Email,hr@example.com", "", "Name,Email", "Ada,ada@example.com"], id="title"
        ),
        pytest.param(["Nom,Courriel", "Ada,ada@example.com"], id="unknown_header"),
        pytest.param(["ada@example.com"], id="no_header"),
        pytest.param(["Email", "Ada King <ada@example.com>"], id="name_and_address"),
    ],
)
def test_parse_roster_finds_the_persons_own_address(lines):
    preview = parse_lines(*lines)

    assert ([person.email for person in preview.people], preview.row_errors) == (["ada@example.com"], [])


def test_parse_roster_joins_first_and_last_names():
    [person] = parse_lines("Last Name,First Name,Email", "King,Ada,ada@example.com").people

    assert person.name == "Ada King"


@pytest.mark.parametrize(
    ("header", "value", "expected"),
    [
        ("Status [READ ONLY]", "Suspended", "suspended"),
        ("Status,Employment Status", "Inactive,Terminated", "terminated"),
        ("Status", "Active", None),
        ("Status", "Not active", "inactive"),
        ("Termination Date,Employment Status", "10/31/2026,Full-Time", "terminated"),
        ("Suspended", "TRUE", "suspended"),
        ("Active", "no", "inactive"),
        ("Termination Date", "10/31/2026", "terminated"),
        ("Termination Date", "0000-00-00", None),
        ("Termination Date,Status", "10/31/2099,Active", None),
    ],
)
def test_parse_roster_marks_inactive_people(header, value, expected):
    [person] = parse_lines(f"Email,{header}", f"ada@example.com,{value}").people

    assert person.inactive_status == expected


def test_parse_roster_reports_each_bad_row_by_number_and_cause():
    preview = parse_lines(
        "Name,Email", "Ada,ada@example.com", "", "Bo,bo at example", "Cy,", "Ada,ADA@example.com"
    )

    assert [(error.row_number, error.code) for error in preview.row_errors] == [
        (4, "invalid_email"),
        (5, "missing_email"),
        (6, "duplicate_email"),
    ]


def test_parse_roster_refuses_two_equally_likely_columns():
    with pytest.raises(AmbiguousEmailColumnError):
        parse_lines("Contact 1,Contact 2", "a@example.com,b@example.com")


def test_parse_roster_refuses_a_file_without_addresses():
    with pytest.raises(NoEmailColumnError):
        parse_lines("Name,Phone", "Ada,555-0100")
