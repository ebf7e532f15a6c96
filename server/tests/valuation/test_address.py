import pytest

from lintel.valuation.address import Location, parse_address


def test_full_address_gives_state_and_zip_code():
    assert parse_address("418 Alder St, Austin, TX 78701") == Location("TX", "Texas", "78701")


@pytest.mark.parametrize(
    ("address", "expected_code"),
    [
        ("418 alder st austin tx", "TX"),
        ("Austin,Texas.", "TX"),
        ("418 Alder St\r\nAustin, TX 78701-1234\r\nUnited States\r\n", "TX"),
        ("Austin, TX, U.S.A.", "TX"),
        ("Austin TX78701", "TX"),
        ("418 Alder St, Austin, TX, Apt. 4B", "TX"),
        ("Austin, TX (back house)", "TX"),
        ("9 Virginia Ave, Kansas City, MO", "MO"),
        ("Charleston, West Virginia", "WV"),
        ("100 K St NE, Washington, D.C.", "DC"),
        ("Spokane Washington", "WA"),
        ("Fresno, Calif.", "CA"),
        ("500 Broadway New York NY", "NY"),
        ("12 Elm St Hartford CT", "CT"),
        ("Omaha NE", "NE"),
    ],
)
def test_state_is_read_as_people_write_it(address, expected_code):
    assert parse_address(address).state_code == expected_code


@pytest.mark.parametrize(
    ("address", "expected_code"),
    [("418 Alder St, Austin 78701", "TX"), ("45 Oak Ct 30301", "GA"), ("02134", "MA")],
)
def test_zip_code_gives_the_state_when_none_is_written(address, expected_code):
    assert parse_address(address).state_code == expected_code


@pytest.mark.parametrize(
    "address",
    [
        None,
        "",
        "The lake house",
        "45 Oak Ct",
        "100 Main St NE",
        "12 Washington Ave",
        "123 N Washington",
        "9 Elm St, Kansas City",
        "78701 Ranch Rd",
        "PO Box 78701",
    ],
)
def test_street_and_city_words_are_not_a_location(address):
    assert parse_address(address) == Location()
