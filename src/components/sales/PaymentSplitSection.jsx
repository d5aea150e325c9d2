import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AmountRow from "../order/AmountRow";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import SectionHeader from "../ui/SectionHeader";

const PAYMENT_SOURCES = [
	{ field: "cardCents", label: "Card", icon: "card", color: "info" },
	{ field: "perkCreditCents", label: "Company credit", icon: "briefcase", color: "perk" },
	{ field: "stampRewardCents", label: "Rewards", icon: "gift", color: "accent" },
];

/** @param {{report: import("../../services/api/schema").SalesReport}} props */
export default function PaymentSplitSection({ report }) {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const usedSources = PAYMENT_SOURCES.filter(({ field }) => report[field] > 0);

	return (
		<>
			<SectionHeader title="How it was paid" />
			<Card style={styles.card}>
				<View aria-hidden style={styles.bar}>
					{usedSources.map(({ field, color }) => (
						<View key={field} style={{ flexGrow: report[field], backgroundColor: colors[color] }} />
					))}
				</View>
				{PAYMENT_SOURCES.map(({ field, label, icon, color }) => (
					<View key={field} style={styles.row}>
						<Icon name={icon} size={16} color={color} />
						<View style={styles.amount}>
							<AmountRow label={label} amountCents={report[field]} />
						</View>
					</View>
				))}
			</Card>
		</>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm },
		bar: {
			flexDirection: "row",
			gap: 2,
			height: spacing.md,
			marginBottom: spacing.xs,
			borderRadius: radii.pill,
			overflow: "hidden",
		},
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		amount: { flex: 1 },
	});
}
