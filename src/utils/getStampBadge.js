/**
 * Returns the badge for the user's stamp card, or null if the restaurant has none.
 * @param {import("../services/api/schema").RestaurantListItem} restaurant
 */
export function getStampBadge({ loyaltyEnabled, rewardsAvailable, stamps, stampsForReward }) {
	if (rewardsAvailable > 0) {
		return { tone: "success", icon: "gift", label: "Reward", description: "Reward ready to use" };
	}
	if (!loyaltyEnabled) {
		return null;
	}
	return {
		tone: "accent",
		icon: "ribbon",
		label: stamps > 0 ? `${stamps}/${stampsForReward}` : "Stamps",
		description: `${stamps} of ${stampsForReward} stamps`,
	};
}
