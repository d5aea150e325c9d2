import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	clampStamps,
	formatRemainingStamps,
	formatRewardCount,
	formatRewardValue,
} from "../../utils/stampCards";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import StampGrid from "./StampGrid";

/**
 * The user's progress at restaurant. Earned rewards are shown even if loyalty has been disabled.
 *
 * @param {{restaurant: import("../../services/api/schema").RestaurantResponse}} props
 */
export default function RestaurantStampCard({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { loyaltyEnabled, stampsForReward, rewardsAvailable } = restaurant;
	const stampCard = { restaurant, stamps: restaurant.stamps, rewardsAvailable };
	const stamps = clampStamps(stampCard);

	return (
		<>
			{rewardsAvailable > 0 && (
				<Banner
					tone="success"
					icon="gift"
					message={`${formatRewardCount(rewardsAvailable)}: ${formatRewardValue(restaurant, formatPrice)} ${rewardsAvailable > 1 ? "each" : "at checkout"}`}
					style={styles.banner}
				/>
			)}
			{loyaltyEnabled && stamps === 0 && rewardsAvailable === 0 && (
				<Banner
					tone="accent"
					icon="ribbon"
					message={formatRemainingStamps(stampCard, formatPrice)}
					style={styles.banner}
				/>
			)}
			{loyaltyEnabled && stamps > 0 && (
				<Card style={styles.card}>
					<View style={styles.header}>
						<AppText
							variant="bodyStrong"
							numberOfLines={1}
							adjustsFontSizeToFit
							style={styles.title}
						>
							{formatRemainingStamps(stampCard, formatPrice)}
						</AppText>
						<AppText aria-hidden variant="caption" color="textSecondary">
							{stamps} of {stampsForReward}
						</AppText>
					</View>
					<StampGrid restaurant={restaurant} stamps={stamps} />
				</Card>
			)}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		banner: { marginBottom: spacing.sm },
		card: { gap: spacing.sm, marginBottom: spacing.xs, padding: spacing.md },
		header: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
		title: { flex: 1 },
	});
}
