import { StyleSheet } from "react-native";

import AppText from "../ui/AppText";
import Card from "../ui/Card";

/**
 * One headline figure. Cards share a wrapping row, in which a long value takes a line of its own.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {string} props.caption
 */
export default function KpiCard({ label, value, caption }) {
	return (
		<Card accessible aria-label={`${label}: ${value}, ${caption}`} style={styles.card}>
			<AppText variant="overline" color="textSecondary">
				{label}
			</AppText>
			<AppText variant="title">{value}</AppText>
			<AppText variant="caption" color="textSecondary">
				{caption}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, minWidth: "40%" },
});
