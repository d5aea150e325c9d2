import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useToday } from "../../hooks/useToday";
import { buildIncentiveExample, formatIncentiveEnd } from "../../utils/incentiveMessages";
import RestaurantThumbnail from "../order/RestaurantThumbnail";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").IncentiveResponse} props.incentive
 * @param {string} props.timeZone The company's.
 * @param {() => void} props.onEnd
 */
export default function IncentiveCard({ incentive, timeZone, onEnd }) {
	const formatPrice = useFormatPrice();
	const today = useToday(timeZone);
	const { restaurant, bonusPercent, endsAt } = incentive;

	return (
		<ListCard>
			<ListRow
				leading={<RestaurantThumbnail restaurant={restaurant} />}
				title={restaurant.name}
				subtitle={formatIncentiveEnd(endsAt, today)}
				trailing={<Badge tone="perk" label={`+${bonusPercent}%`} />}
			/>
			<View style={styles.footer}>
				<AppText variant="captionStrong" color="perk" style={styles.example}>
					{buildIncentiveExample(incentive, formatPrice).title}
				</AppText>
				<Button
					label="End"
					aria-label={`End the ${bonusPercent}% bonus at ${restaurant.name}`}
					variant="dangerText"
					size="small"
					requiresConnection
					onPress={onEnd}
				/>
			</View>
		</ListCard>
	);
}

const styles = StyleSheet.create({
	footer: { flexDirection: "row", alignItems: "center" },
	example: { flex: 1 },
});
