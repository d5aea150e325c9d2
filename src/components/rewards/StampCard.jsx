import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useStampCardChange } from "../../hooks/useStampCardChange";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	clampStamps,
	formatRemainingStamps,
	formatRewardCount,
	formatRewardValue,
} from "../../utils/stampCards";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import RewardCelebration from "./RewardCelebration";
import StampGrid from "./StampGrid";

/** @param {{stampCard: import("../../services/api/schema").StampCardResponse}} props */
export default function StampCard({ stampCard }) {
	const { restaurant, restaurantId, rewardsAvailable } = stampCard;
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { hasNewStamp, hasFilled } = useStampCardChange(stampCard);
	const rewardLabel = rewardsAvailable > 0 ? formatRewardCount(rewardsAvailable) : null;
	const subtitle = restaurant.loyaltyEnabled
		? formatRemainingStamps(stampCard, formatPrice)
		: `A reward here is ${formatRewardValue(restaurant, formatPrice)}`;

	return (
		<Card
			aria-label={[restaurant.name, rewardLabel, subtitle].filter(Boolean).join(", ")}
			isHighlighted={hasFilled}
			onPress={() => navigation.navigate("Restaurant", { restaurantId })}
			style={styles.card}
		>
			<View style={styles.header}>
				<View style={styles.texts}>
					<AppText variant="bodyStrong" numberOfLines={2}>
						{restaurant.name}
					</AppText>
					<AppText variant="caption" color="textSecondary">
						{subtitle}
					</AppText>
				</View>
				{rewardLabel ? (
					<Badge label={rewardLabel} tone="success" icon="gift" />
				) : (
					<Icon name="chevron-forward" size={18} color="textSecondary" />
				)}
			</View>
			{restaurant.loyaltyEnabled && (
				<StampGrid
					restaurant={restaurant}
					stamps={clampStamps(stampCard)}
					isLastStampNew={hasNewStamp}
				/>
			)}
			{hasFilled && <RewardCelebration />}
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md },
		header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		texts: { flex: 1 },
	});
}
