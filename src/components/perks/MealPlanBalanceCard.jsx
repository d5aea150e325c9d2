import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describePlanBalance } from "../../utils/perkMessages";
import AllowedDays from "./AllowedDays";
import PerkCard from "./PerkCard";
import { UNAVAILABLE_BADGES } from "./unavailableBadges";

/**
 * @param {object} props
 * @param {string} props.companyName
 * @param {import("../../services/api/schema").OwnMealPlan} props.mealPlan
 */
export default function MealPlanBalanceCard({ companyName, mealPlan }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { name, amountCents, allowedDays, isPaused, unavailableReason } = mealPlan;
	const { balanceCents, caption } = describePlanBalance(mealPlan, formatPrice);
	const remainingPercent = (100 * balanceCents) / amountCents;

	return (
		<PerkCard
			size="large"
			title={`${companyName} · ${name}`}
			amountCents={balanceCents}
			caption={caption}
			badge={UNAVAILABLE_BADGES[unavailableReason]}
			isInactive={isPaused || unavailableReason === "company_inactive"}
		>
			<View style={styles.progressBar}>
				<View style={[StyleSheet.absoluteFill, styles.progressTrack]} />
				<View style={[styles.progressFill, { width: `${remainingPercent}%` }]} />
			</View>
			<AllowedDays allowedDays={allowedDays} />
		</PerkCard>
	);
}

function createStyleSheet({ colors, radii }) {
	return StyleSheet.create({
		progressBar: { borderRadius: radii.pill, overflow: "hidden" },
		progressTrack: { backgroundColor: colors.onOverlay, opacity: 0.28 },
		progressFill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.onOverlay },
	});
}
