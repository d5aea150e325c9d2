import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { calculateIncentiveExample } from "../../utils/calculateIncentiveExample";
import { formatLastDate } from "../../utils/shortDates";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IncentiveCover from "./IncentiveCover";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").IncentiveResponse} props.incentive
 * @param {import("../../utils/calendarDates").CalendarDate} props.today In the company's time zone.
 * @param {() => void} props.onEnd
 */
export default function IncentiveCard({ incentive, today, onEnd }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { restaurant, bonusPercent, endsAt } = incentive;
	const { balanceCents, totalCents } = calculateIncentiveExample(bonusPercent);

	return (
		<Card isPadded={false}>
			<IncentiveCover restaurant={restaurant} bonusPercent={bonusPercent} />
			<View style={styles.body}>
				<View style={styles.row}>
					<View accessible style={styles.titles}>
						<AppText variant="subheading" numberOfLines={2}>
							{restaurant.name}
						</AppText>
						<AppText variant="caption" color="textSecondary">
							Until {formatLastDate(endsAt, today)}
						</AppText>
					</View>
					<Button
						label="End"
						aria-label={`End the ${bonusPercent}% bonus at ${restaurant.name}`}
						variant="secondary"
						size="small"
						requiresConnection
						onPress={onEnd}
					/>
				</View>
				<AppText variant="captionStrong" color="perk">
					{formatPrice(balanceCents)} of credit buys {formatPrice(totalCents)}
				</AppText>
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		titles: { flex: 1 },
	});
}
