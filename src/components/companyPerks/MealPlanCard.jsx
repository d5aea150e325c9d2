import { StyleSheet, View } from "react-native";

import { WEEKDAYS } from "../../constants/weekdays";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatPersonCount } from "../../utils/formatCount";
import { describePlanRestaurants } from "../../utils/mealPlanMessages";
import { formatAllowedDays } from "../../utils/perkMessages";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Illustration from "../ui/Illustration";
import WeekdayMarker from "./WeekdayMarker";

const ILLUSTRATIONS_BY_PERIOD = { day: "bento-box", week: "takeout-box", month: "shopping-bags" };

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MealPlanResponse} props.mealPlan
 * @param {() => void} props.onPress
 */
export default function MealPlanCard({ mealPlan, onPress }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { name, amountCents, period, allowedDays, isPaused, memberCount } = mealPlan;

	return (
		<Card isPadded={false} accessibilityHint="Edits the plan" onPress={onPress}>
			<View style={[styles.header, isPaused && styles.pausedHeader]}>
				<View style={styles.row}>
					<View style={styles.flexible}>
						<AppText
							variant="bodyStrong"
							color={isPaused ? "textSecondary" : "perk"}
							numberOfLines={2}
						>
							{name}
						</AppText>
						<AppText variant="largeTitle">
							{formatPrice(amountCents)}
							<AppText color="textSecondary" style={styles.period}>{` a ${period}`}</AppText>
						</AppText>
					</View>
					{isPaused ? (
						<Badge tone="accent" icon="pause" label="Paused" style={styles.badge} />
					) : (
						<Illustration name={ILLUSTRATIONS_BY_PERIOD[period]} size={60} />
					)}
				</View>
				<View role="img" aria-label={formatAllowedDays(allowedDays)} style={styles.row}>
					{WEEKDAYS.map((weekday) => (
						<WeekdayMarker
							key={weekday.day}
							name={weekday.name}
							size={28}
							isSelected={allowedDays.includes(weekday.day)}
						/>
					))}
				</View>
			</View>
			<View style={[styles.row, styles.footer]}>
				<View style={styles.details}>
					<DetailRow icon="storefront-outline" text={describePlanRestaurants(mealPlan)} />
					<DetailRow
						icon="people-outline"
						text={
							memberCount > 0
								? formatPersonCount(memberCount)
								: "Nobody yet. Assign it under People"
						}
					/>
					{memberCount > 0 && (
						<DetailRow
							icon="wallet-outline"
							text={`At most ${formatPrice(mealPlan.maxMonthlyCents)} a month${isPaused ? " once resumed" : ""}`}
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
			<AppText numberOfLines={2} style={styles.flexible}>
				{text}
			</AppText>
		</View>
	);
}

function createStyleSheet({ spacing, tones, typography }) {
	return StyleSheet.create({
		header: { gap: spacing.md, padding: spacing.lg, backgroundColor: tones.perk.tint },
		pausedHeader: { backgroundColor: tones.neutral.tint },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		flexible: { flex: 1 },
		// On Android, a nested text's smaller line height would clip the whole line.
		period: { lineHeight: typography.largeTitle.lineHeight },
		badge: { alignSelf: "flex-start" },
		footer: { padding: spacing.lg },
		details: { flex: 1, gap: spacing.sm },
	});
}
