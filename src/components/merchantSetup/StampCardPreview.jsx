import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatRemainingStamps } from "../../utils/stampCards";
import StampGrid from "../rewards/StampGrid";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

/** A customer's half-filled stamp card, drawn from the form's current values. */
export default function StampCardPreview({ control }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const [cuisines, stampsForReward, rewardValueCents] = useWatch({
		control,
		name: ["cuisines", "stampsForReward", "rewardValueCents"],
	});
	// The value is null or NaN while its text is incomplete.
	const restaurant = { cuisines, stampsForReward, rewardValueCents: rewardValueCents || 0 };
	const stamps = Math.floor(stampsForReward / 2);

	return (
		<Card isHighlighted style={styles.card}>
			<AppText variant="overline" color="accent">
				What customers see
			</AppText>
			<AppText variant="bodyStrong">
				{formatRemainingStamps({ restaurant, stamps, rewardsAvailable: 0 }, formatPrice)}
			</AppText>
			<StampGrid restaurant={restaurant} stamps={stamps} />
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm },
	});
}
