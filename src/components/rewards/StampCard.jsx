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
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import RewardCelebration from "./RewardCelebration";
import StampGrid from "./StampGrid";

/** @param {{stampCard: import("../../services/api/schema").StampCardResponse}} props */
export default function StampCard({ stampCard }) {
	const { restaurant, restaurantId, rewardsAvailable } = stampCard;
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { hasNewStamp, hasFilled } = useStampCardChange(stampCard);
	const hasReward = rewardsAvailable > 0;
	const progress = restaurant.loyaltyEnabled ? formatRemainingStamps(stampCard, formatPrice) : null;

	return (
		<Card
			isPadded={false}
			isHighlighted={hasFilled}
			onPress={() => navigation.navigate("Restaurant", { restaurantId })}
		>
			<View style={styles.content}>
				<ListRow
					title={restaurant.name}
					titleLineCount={2}
					subtitle={progress}
					trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
				/>
				{restaurant.loyaltyEnabled && (
					<View style={styles.stamps}>
						<StampGrid
							restaurant={restaurant}
							stamps={clampStamps(stampCard)}
							isLastStampNew={hasNewStamp}
						/>
					</View>
				)}
			</View>
			{hasReward && (
				<View style={styles.reward}>
					<Icon name="gift" size={16} color="success" />
					<AppText variant="captionStrong" color="success" style={styles.rewardCount}>
						{formatRewardCount(rewardsAvailable)}
					</AppText>
					<AppText variant="captionStrong" color="success">
						{formatRewardValue(restaurant, formatPrice)}
						{rewardsAvailable > 1 && " each"}
					</AppText>
				</View>
			)}
			{hasFilled && <RewardCelebration />}
		</Card>
	);
}

function createStyleSheet({ spacing, tones }) {
	return StyleSheet.create({
		content: { paddingHorizontal: spacing.lg },
		stamps: { paddingBottom: spacing.lg },
		reward: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			columnGap: spacing.sm,
			paddingHorizontal: spacing.lg,
			paddingVertical: spacing.md,
			backgroundColor: tones.success.tint,
		},
		rewardCount: { flexGrow: 1 },
	});
}
