from swingby.geocoding.formatting import format_address
from swingby.geocoding.gazetteer import Town, format_town_region
from swingby.geocoding.models import Street, StreetAddress
from swingby.geocoding.schemas import GeocodeResult, Precision


def build_street_result(street: Street, address: StreetAddress, house_number: str) -> GeocodeResult:
    """Show house_number, which may be empty, at the position of address."""
    # A whole street can span several postcodes, so it shows one only in place of a missing city.
    postcode = address.postcode if house_number or not street.city else ""
    return GeocodeResult(
        address=format_address(f"{house_number} {street.name}", street.city, street.region, postcode),
        lat=address.lat,
        lng=address.lng,
        precision=Precision.ADDRESS if address.number == house_number else Precision.STREET,
    )


def build_town_result(town: Town, street_line: str = "", postcode: str = "") -> GeocodeResult:
    return GeocodeResult(
        address=format_address(street_line, town.name, format_town_region(town), postcode),
        lat=town.point.lat,
        lng=town.point.lng,
        precision=Precision.POSTCODE if postcode else Precision.TOWN,
    )
