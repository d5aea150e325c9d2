/**
 * Returns the badge for the user's stamp card, or null if the restaurant has no stamps.
 * @param {import("../services/api/schema").RestaurantListItem} restaurant
 */
export function getStampBadge({ loyaltyEnabled, rewardsAvailable, stamps, stampsForReward }) {
	if (rewardsAvailable > 0) {
		return { tone: "success", icon: "gift", label: "Reward", description: "Reward ready to use" };
	}
	if (!loyaltyEnabled) {
		return null;
	}
	if (stamps === 0) {
		return { tone: "accent", icon: "ribbon", label: "Stamps", description: "Earns stamps" };
	}
	return {
		tone: "accent",
		icon: "ribbon",
		label: `${stamps}/${stampsForReward}`,
		description: `${stamps} of ${stampsForReward} stamps`,
	};
}
