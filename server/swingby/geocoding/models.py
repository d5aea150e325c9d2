from sqlmodel import Field, Index, Text, UniqueConstraint

from swingby.core.tables import Table

# Byte order, so that a B-tree range finds the keys with a given prefix under any database locale.
KEY_TYPE = Text(collation="C")


class Street(Table, table=True):
    __tablename__ = "streets"
    __table_args__ = (
        UniqueConstraint("name_key", "city_key", "area_key"),
        Index(
            "ix_streets_core_key_trigrams",
            "core_key",
            postgresql_using="gin",
            postgresql_ops={"core_key": "gin_trgm_ops"},
            # After a bulk import, a pending list would make the planner scan the table instead.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: int = Field(primary_key=True)
    name: str
    city: str
    region: str
    name_key: str = Field(sa_type=KEY_TYPE)
    # name_key without its direction and street type: "van ness" for "s van ness ave".
    core_key: str = Field(sa_type=KEY_TYPE, index=True)
    city_key: str
    # Separates streets with equal name_key and city_key: the region's key, or else a grid cell.
    area_key: str
    # The mean position of the street's addresses.
    lat: float
    lng: float


class StreetAddress(Table, table=True):
    __tablename__ = "street_addresses"
    __table_args__ = (Index(None, "lat", "lng"),)

    street_id: int = Field(foreign_key="streets.id", ondelete="CASCADE", primary_key=True)
    number: str = Field(sa_type=KEY_TYPE, primary_key=True)
    # The first integer in number: 12 for "12B".
    number_value: int
    postcode: str
    lat: float
    lng: float
