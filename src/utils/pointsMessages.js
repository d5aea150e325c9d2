import { formatCount } from "./formatCount";
import { formatShortName } from "./formatShortName";
import { getErrorMessage } from "./getErrorMessage";

/** @import { PointsEntryResponse, RewardsResponse } from "../services/api/schema" */

export const RUN_POINTS_MESSAGE =
	"Leading a run earns 10 points, plus 2 for each colleague's order.";

/** @param {RewardsResponse} rewards */
export function countRedeemableRewards({ pointsBalance, pointsPerReward }) {
	return Math.floor(pointsBalance / pointsPerReward);
}

/** @param {RewardsResponse} rewards */
export function describePointsProgress(rewards) {
	const { pointsBalance, pointsPerReward } = rewards;
	const rewardCount = countRedeemableRewards(rewards);
	if (rewardCount > 0) {
		return `Enough for ${rewardCount === 1 ? "a free reward" : `${rewardCount} free rewards`}`;
	}
	return pointsBalance === 0
		? `${pointsPerReward} points get you a free reward`
		: `${pointsPerReward - pointsBalance} more for a free reward`;
}

/**
 * @param {PointsEntryResponse} entry
 * @returns {{title: string, icon: string, detail?: string, colleagueName?: string | null}}
 *   `colleagueName` is null if that account has been deleted.
 */
export function describePointsEntry(entry) {
	const { source, amount, restaurantName, colleagueCount } = entry;
	if (source === "platform_run") {
		const detail = formatCount(colleagueCount, "colleague");
		return { title: `Run to ${restaurantName}`, icon: "walk", detail };
	}
	if (source === "redemption") {
		return { title: `Reward at ${restaurantName}`, icon: "gift" };
	}
	const colleagueName = amount > 0 ? entry.fromUserName : entry.toUserName;
	const shortName = colleagueName ? formatShortName(colleagueName) : "a colleague";
	const title = amount > 0 ? `Thanks from ${shortName}` : `You thanked ${shortName}`;
	return { title, icon: "heart", detail: restaurantName, colleagueName };
}

/** @param {import("../services/api/ApiError").ApiError} error */
export function getRedemptionErrorMessage(error) {
	const isOutcomeUnknown = error.status === null || error.status >= 500;
	return isOutcomeUnknown
		? "We couldn't confirm that. Try again; your points won't be spent twice."
		: getErrorMessage(error);
}

/** Formats `amount` as "+14" or "−100". */
export function formatPointsChange(amount) {
	return amount > 0 ? `+${amount}` : `−${-amount}`;
}
