from enum import StrEnum

from swingby.core.field_types import Latitude, Longitude, SearchText
from swingby.core.schemas import ApiModel


class GeocodeQuery(ApiModel):
    q: SearchText
    lat: Latitude | None = None
    lng: Longitude | None = None


class ReverseGeocodeQuery(ApiModel):
    lat: Latitude
    lng: Longitude


class Precision(StrEnum):
    """What the coordinates locate. Every value but ADDRESS is approximate."""

    ADDRESS = "address"
    STREET = "street"
    POSTCODE = "postcode"
    TOWN = "town"


class GeocodeResult(ApiModel):
    address: str
    lat: float
    lng: float
    precision: Precision
