import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { summarizeStampCards } from "../../utils/stampCards";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Illustration from "../ui/Illustration";

/** @param {{stampCards: import("../../services/api/schema").StampCardResponse[]}} props */
export default function RewardsSummary({ stampCards }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const { overline, headline, message } = summarizeStampCards(stampCards, useFormatPrice());

	return (
		<Gradient accessible colors={gradients.hero} style={styles.summary}>
			<View style={styles.texts}>
				<AppText variant="overline" color="onPrimary">
					{overline}
				</AppText>
				<AppText variant="display" color="onPrimary">
					{headline}
				</AppText>
				<AppText variant="bodyStrong" color="onPrimary" numberOfLines={3}>
					{message}
				</AppText>
			</View>
			<Illustration name="wrapped-gift" size={84} />
		</Gradient>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		summary: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.xl,
			borderRadius: radii.hero,
		},
		texts: { flex: 1, gap: spacing.xs },
	});
}
