import { StyleSheet } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { calculateIncentiveExample } from "../../utils/calculateIncentiveExample";
import AmountRow from "../order/AmountRow";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Divider from "../ui/Divider";

/** @param {{bonusPercent: number}} props */
export default function IncentiveExampleCard({ bonusPercent }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { balanceCents, bonusCents, totalCents } = calculateIncentiveExample(bonusPercent);

	return (
		<Card style={styles.card}>
			<AppText variant="overline" color="textSecondary">
				On a {formatPrice(totalCents)} order
			</AppText>
			<AmountRow label="From their credit" amountCents={balanceCents} />
			<AmountRow label={`${bonusPercent}% bonus`} amountCents={bonusCents} color="perk" />
			<Divider />
			<AmountRow label="Your company pays" amountCents={totalCents} variant="bodyStrong" />
			<AppText variant="caption" color="textSecondary">
				{`They get ${formatPrice(totalCents)} of food for ${formatPrice(balanceCents)} of their credit.`}
			</AppText>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm },
	});
}
