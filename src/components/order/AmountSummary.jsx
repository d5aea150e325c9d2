import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Divider from "../ui/Divider";

/**
 * The subtotal, tax, discounts and total of an order or a quote. A discount of 0 is omitted.
 *
 * @param {object} props
 * @param {{subtotalCents: number, taxCents: number, perkCreditCents: number,
 *   stampRewardCents: number, totalCents: number}} props.amounts
 */
export default function AmountSummary({ amounts, style }) {
	const styles = useThemedStyles(createStyleSheet);
	const { subtotalCents, taxCents, perkCreditCents, stampRewardCents, totalCents } = amounts;

	return (
		<View style={[styles.summary, style]}>
			<AmountRow label="Subtotal" amountCents={subtotalCents} color="textSecondary" />
			<AmountRow label="Tax" amountCents={taxCents} color="textSecondary" />
			{perkCreditCents > 0 && (
				<AmountRow label="Company credit" amountCents={-perkCreditCents} color="perk" />
			)}
			{stampRewardCents > 0 && (
				<AmountRow label="Stamp reward" amountCents={-stampRewardCents} color="accent" />
			)}
			<Divider />
			<AmountRow label="Total" amountCents={totalCents} variant="subheading" />
		</View>
	);
}

function AmountRow({ label, amountCents, ...textProps }) {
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
		summary: { gap: spacing.sm },
		row: { flexDirection: "row", gap: spacing.md },
		label: { flex: 1 },
	});
}
