import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getPerkCreditLabel } from "../../utils/quotePerk";
import Divider from "../ui/Divider";
import AmountRow from "./AmountRow";

/**
 * The subtotal, tax, discounts and total of an order or a quote. A discount of 0 is omitted.
 *
 * @param {object} props
 * @param {{subtotalCents: number, taxCents: number, perkCreditCents: number,
 *   stampRewardCents: number, totalCents: number,
 *   perk?: import("../../services/api/schema").QuotePerk | null}} props.amounts
 */
export default function AmountSummary({ amounts, style }) {
	const styles = useThemedStyles(createStyleSheet);
	const { subtotalCents, taxCents, perkCreditCents, stampRewardCents, totalCents } = amounts;

	return (
		<View style={[styles.summary, style]}>
			<AmountRow label="Subtotal" amountCents={subtotalCents} color="textSecondary" />
			<AmountRow label="Tax" amountCents={taxCents} color="textSecondary" />
			{perkCreditCents > 0 && (
				<AmountRow
					label={getPerkCreditLabel(amounts.perk)}
					amountCents={-perkCreditCents}
					color="perk"
				/>
			)}
			{stampRewardCents > 0 && (
				<AmountRow label="Stamp reward" amountCents={-stampRewardCents} color="accent" />
			)}
			<Divider />
			<AmountRow label="Total" amountCents={totalCents} variant="subheading" />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		summary: { gap: spacing.sm },
	});
}
