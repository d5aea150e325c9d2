from swingby.core.rows import build_json_object
from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import RestaurantSummary

RESTAURANT_SUMMARY_COLUMN = build_json_object(RestaurantSummary, Restaurant).label("restaurant")
