from itertools import chain

from sqlalchemy import JSON, func, text

from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import RestaurantSummary

_KEYS_AND_COLUMNS = [
    (text(f"'{name}'"), getattr(Restaurant, name)) for name in RestaurantSummary.model_fields
]

# Gives a plain row a nested "restaurant" object with the fields of RestaurantSummary.
RESTAURANT_SUMMARY_COLUMN = func.json_build_object(*chain(*_KEYS_AND_COLUMNS), type_=JSON).label("restaurant")
