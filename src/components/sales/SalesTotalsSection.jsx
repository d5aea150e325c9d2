import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount } from "../../utils/formatCount";
import AmountRow from "../order/AmountRow";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import SectionHeader from "../ui/SectionHeader";

/** @param {{report: import("../../services/api/schema").SalesReport}} props */
export default function SalesTotalsSection({ report }) {
	const styles = useThemedStyles(createStyleSheet);
	const { orderCount, totalCents, taxCents, refundCount, refundedCents } = report;

	return (
		<>
			<SectionHeader title="Refunds and tax" />
			<Card style={styles.card}>
				<AmountRow
					label={formatCount(orderCount + refundCount, "accepted order")}
					amountCents={totalCents + refundedCents}
				/>
				<AmountRow label={formatCount(refundCount, "refund")} amountCents={-refundedCents} />
				<Divider />
				<AmountRow label="Total sales" amountCents={totalCents} variant="bodyStrong" />
				<AmountRow label="Tax" amountCents={-taxCents} />
				<Divider />
				<AmountRow
					label="Sales before tax"
					amountCents={totalCents - taxCents}
					variant="bodyStrong"
				/>
			</Card>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm },
	});
}
