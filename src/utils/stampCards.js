import { formatCount } from "./formatCount";

/**
 * @typedef {object} StampProgress
 * @property {import("../services/api/schema").RestaurantSummary} restaurant
 * @property {number} stamps
 * @property {number} rewardsAvailable
 */

const MAX_SLOTS_PER_ROW = 10;

/** Returns the stamps to draw. A card at or over a lowered target fills only at its next stamp. */
export function clampStamps({ restaurant, stamps }) {
	return Math.min(stamps, restaurant.stampsForReward - 1);
}

/** Returns the slot indices in rows of equal length. A null pads the last row. */
export function calculateSlotRows(slotCount) {
	const rowCount = Math.ceil(slotCount / MAX_SLOTS_PER_ROW);
	const columnCount = Math.ceil(slotCount / rowCount);
	return Array.from({ length: rowCount }, (_, rowIndex) =>
		Array.from({ length: columnCount }, (_, columnIndex) => {
			const slotIndex = rowIndex * columnCount + columnIndex;
			return slotIndex < slotCount ? slotIndex : null;
		}),
	);
}

/** @returns {StampProgress} The user's card at `restaurant`, which is empty before the first stamp. */
export function getStampCard({ stampCards }, restaurant) {
	const stampCard = stampCards.find(({ restaurantId }) => restaurantId === restaurant.id);
	return stampCard ?? { restaurant, stamps: 0, rewardsAvailable: 0 };
}

/** A cancelled order also returns a reward, but it leaves the stamps unchanged. */
export function hasCardFilled(previousCard, stampCard) {
	const hasReset =
		stampCard.stamps < previousCard.stamps || stampCard.restaurant.stampsForReward === 1;
	return hasReset && stampCard.rewardsAvailable > previousCard.rewardsAvailable;
}

/** Formats a `rewardValueCents` of 800 as "$8 of free food". */
export function formatRewardValue({ rewardValueCents }, formatPrice) {
	return `${formatPrice(rewardValueCents).replace(/\.00$/, "")} of free food`;
}

export function formatRewardCount(rewardsAvailable) {
	return `${formatCount(rewardsAvailable, "reward")} ready`;
}

/** @param {StampProgress} stampCard */
export function formatRemainingStamps(stampCard, formatPrice) {
	const remainingCount = countRemainingStamps(stampCard);
	if (stampCard.rewardsAvailable > 0) {
		return `${remainingCount} more to the next one`;
	}
	const noun = remainingCount === 1 ? "stamp" : "stamps";
	const quantity = stampCard.stamps > 0 ? `${remainingCount} more` : remainingCount;
	return `${quantity} ${noun} to ${formatRewardValue(stampCard.restaurant, formatPrice)}`;
}

/** Returns the `{title, message}` for what collecting one more order adds to `stampCard`. */
export function describeNextStamp(stampCard, formatPrice) {
	const rewardValue = formatRewardValue(stampCard.restaurant, formatPrice);
	const remainingCount = countRemainingStamps(stampCard) - 1;
	return remainingCount === 0
		? { title: "This order fills your stamp card", message: `Collect it to unlock ${rewardValue}` }
		: {
				title: "This order earns a stamp",
				message: `Then ${remainingCount} more to ${rewardValue}`,
			};
}

function countRemainingStamps(stampCard) {
	return stampCard.restaurant.stampsForReward - clampStamps(stampCard);
}
