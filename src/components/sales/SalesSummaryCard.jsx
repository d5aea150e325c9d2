import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount } from "../../utils/formatCount";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Illustration from "../ui/Illustration";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").SalesReport} props.report
 * @param {string} props.illustration
 */
export default function SalesSummaryCard({ report: { totalCents, orderCount }, illustration }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<Gradient colors={gradients.hero} style={styles.card}>
			<View style={styles.row}>
				<View accessible style={styles.total}>
					<AppText variant="overline" color="onPrimary">
						Total sales, with tax
					</AppText>
					<AppText variant="display" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
						{formatPrice(totalCents)}
					</AppText>
				</View>
				<Illustration name={illustration} size={64} />
			</View>
			<AppText variant="bodyStrong" color="onPrimary">
				{formatCount(orderCount, "order")}
				{orderCount > 1 && ` · ${formatPrice(Math.round(totalCents / orderCount))} average`}
			</AppText>
		</Gradient>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, borderRadius: radii.hero },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		total: { flex: 1 },
	});
}
