import { StyleSheet, View } from "react-native";

import { LIGHT_THEME } from "../../constants/theme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describePlanBalance } from "../../utils/perkMessages";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Gradient from "../ui/Gradient";
import Illustration from "../ui/Illustration";
import AllowedDays from "./AllowedDays";

// White text needs the light theme's darker shades behind it, in both themes.
const GRADIENT_COLORS = [LIGHT_THEME.colors.perk, LIGHT_THEME.colors.info];

const UNAVAILABLE_BADGES = {
	company_inactive: { icon: "pause", label: "On hold" },
	paused: { icon: "pause", label: "Paused" },
	not_today: { icon: "moon", label: "Not today" },
	used_up: { icon: "checkmark", label: "Used up" },
};

/**
 * @param {object} props
 * @param {string} props.companyName
 * @param {import("../../services/api/schema").OwnMealPlan} props.mealPlan
 */
export default function MealPlanBalanceCard({ companyName, mealPlan }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const badge = UNAVAILABLE_BADGES[mealPlan.unavailableReason];
	const { balanceCents, caption } = describePlanBalance(mealPlan, formatPrice);
	const remainingPercent = (100 * balanceCents) / mealPlan.amountCents;

	return (
		<Gradient colors={GRADIENT_COLORS} style={styles.card}>
			<View accessible>
				<View style={styles.row}>
					<AppText variant="overline" color="onOverlay" style={styles.texts}>
						{companyName} · {mealPlan.name}
					</AppText>
					{badge && <Badge tone="overlay" {...badge} />}
				</View>
				<View style={styles.row}>
					<View style={styles.texts}>
						<AppText
							variant="display"
							color="onOverlay"
							numberOfLines={1}
							adjustsFontSizeToFit
							style={styles.balance}
						>
							{formatPrice(balanceCents)}
						</AppText>
						<AppText color="onOverlay">{caption}</AppText>
					</View>
					<Illustration name="bento-box" size={80} />
				</View>
			</View>
			<View style={styles.progressBar}>
				<View style={[StyleSheet.absoluteFill, styles.progressTrack]} />
				<View style={[styles.progressFill, { width: `${remainingPercent}%` }]} />
			</View>
			<AllowedDays allowedDays={mealPlan.allowedDays} />
		</Gradient>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.hero },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		texts: { flex: 1 },
		balance: { fontSize: 48, lineHeight: 58 },
		progressBar: { borderRadius: radii.pill, overflow: "hidden" },
		progressTrack: { backgroundColor: colors.onOverlay, opacity: 0.28 },
		progressFill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.onOverlay },
	});
}
