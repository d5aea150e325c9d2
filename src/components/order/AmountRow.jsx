import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";

/** A labeled amount. Other props go to both AppText elements. */
export default function AmountRow({ label, amountCents, ...textProps }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<View accessible style={styles.row}>
			<AppText style={styles.label} {...textProps}>
				{label}
			</AppText>
			<AppText {...textProps}>{formatPrice(amountCents)}</AppText>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.md },
		label: { flex: 1 },
	});
}
