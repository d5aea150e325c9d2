import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describePlanPeople, describePlanRestaurants } from "../../utils/mealPlanMessages";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import MealPlanPreview from "./MealPlanPreview";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MealPlanResponse} props.mealPlan
 * @param {() => void} props.onPress
 */
export default function MealPlanCard({ mealPlan, onPress }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { isPaused, maxMonthlyCents } = mealPlan;

	return (
		<Card isPadded={false} accessibilityHint="Edits the plan" onPress={onPress}>
			<MealPlanPreview mealPlan={mealPlan} style={styles.preview} />
			<View style={[styles.row, styles.footer]}>
				<View style={styles.details}>
					<DetailRow icon="people-outline" text={describePlanPeople(mealPlan)} />
					<DetailRow icon="storefront-outline" text={describePlanRestaurants(mealPlan)} />
					{maxMonthlyCents > 0 && (
						<DetailRow
							icon="wallet-outline"
							text={`At most ${formatPrice(maxMonthlyCents)} a month${isPaused ? " once resumed" : ""}`}
						/>
					)}
				</View>
				<Icon name="chevron-forward" size={18} color="textSecondary" />
			</View>
		</Card>
	);
}

function DetailRow({ icon, text }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.row}>
			<Icon name={icon} size={18} color="textSecondary" />
			<AppText numberOfLines={2} style={styles.detailText}>
				{text}
			</AppText>
		</View>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		preview: { padding: spacing.lg, borderRadius: radii.none },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		footer: { padding: spacing.lg },
		details: { flex: 1, gap: spacing.sm },
		detailText: { flex: 1 },
	});
}
