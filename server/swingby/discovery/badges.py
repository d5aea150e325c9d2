"""The SQL behind RestaurantBadges, shared by the search and the single restaurant."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, exists, func, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from swingby.companies.models import Company, CompanyMember
from swingby.core.approval import ApprovalStatus
from swingby.core.sql import NOW_PARAMETER
from swingby.discovery.models import Favorite
from swingby.perks.incentives import select_bonus_percent
from swingby.restaurants.models import Restaurant
from swingby.rewards.models import StampCard

NEW_RESTAURANT_DURATION = timedelta(days=30)

_USER_ID = bindparam("user_id", type_=Uuid)
_IS_OWN_FAVORITE = (col(Favorite.user_id) == _USER_ID) & (col(Favorite.restaurant_id) == Restaurant.id)
_IS_OWN_STAMP_CARD = (col(StampCard.user_id) == _USER_ID) & (col(StampCard.restaurant_id) == Restaurant.id)
_OWN_COMPANY_ID = (
    select(col(Company.id))
    .join(CompanyMember)
    .where(col(CompanyMember.user_id) == _USER_ID, col(Company.status) == ApprovalStatus.APPROVED)
    .scalar_subquery()
)


def _select_stamp_card_count(column: Mapped[int]) -> ColumnElement[int]:
    return func.coalesce(select(column).where(_IS_OWN_STAMP_CARD).scalar_subquery(), 0)


BADGE_COLUMNS = (
    select_bonus_percent(_OWN_COMPANY_ID, col(Restaurant.id), NOW_PARAMETER).label("bonus_percent"),
    (col(Restaurant.created_at) > bindparam("new_since")).label("is_new"),
    exists().where(_IS_OWN_FAVORITE).label("is_favorite"),
    _select_stamp_card_count(col(StampCard.stamps)).label("stamps"),
    _select_stamp_card_count(col(StampCard.rewards_available)).label("rewards_available"),
)


def build_badge_parameters(user_id: UUID, now: datetime) -> dict[str, object]:
    return {"user_id": user_id, "now": now, "new_since": now - NEW_RESTAURANT_DURATION}
