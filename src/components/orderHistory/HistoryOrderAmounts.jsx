import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getGrossCents } from "../../utils/orderHistory";
import AmountRow from "../order/AmountRow";
import Divider from "../ui/Divider";

const PAYMENT_SOURCES = [
	{ field: "totalCents", label: "Paid by card" },
	{ field: "perkCreditCents", label: "Paid with company credit" },
	{ field: "stampRewardCents", label: "Paid with a reward" },
];

/**
 * @param {object} props
 * @param {import("../../services/api/schema").OrderAmounts} props.amounts
 * @param {boolean} props.wasCharged
 */
export default function HistoryOrderAmounts({ amounts, wasCharged }) {
	const styles = useThemedStyles(createStyleSheet);
	const usedSources = PAYMENT_SOURCES.filter(({ field }) => wasCharged && amounts[field] > 0);

	return (
		<View style={styles.amounts}>
			<Divider />
			<AmountRow label="Subtotal" amountCents={amounts.subtotalCents} color="textSecondary" />
			<AmountRow label="Tax" amountCents={amounts.taxCents} color="textSecondary" />
			<AmountRow label="Total" amountCents={getGrossCents(amounts)} variant="subheading" />
			{usedSources.map(({ field, label }) => (
				<AmountRow
					key={field}
					label={label}
					amountCents={amounts[field]}
					variant="caption"
					color="textSecondary"
				/>
			))}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		amounts: { gap: spacing.sm },
	});
}
