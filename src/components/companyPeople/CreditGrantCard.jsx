import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useToday } from "../../hooks/useToday";
import { formatExpiryDate } from "../../utils/creditGrants";
import { formatPersonCount } from "../../utils/formatCount";
import { toZonedMoment } from "../../utils/time";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CreditGrantResponse} props.grant
 * @param {string} props.timeZone The company's.
 */
export default function CreditGrantCard({ grant, timeZone }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const { amountCents, recipientCount, message, createdAt, expiresOn } = grant;
	const isExpired = expiresOn < useToday(timeZone);
	const creationDate = toZonedMoment(createdAt, timeZone).format("MMM D");

	return (
		<Card accessible style={styles.card}>
			<View style={styles.header}>
				<AppText variant="subheading" style={styles.title}>
					{`${formatPrice(amountCents)} × ${formatPersonCount(recipientCount)}`}
				</AppText>
				{isExpired ? (
					<Badge label="Expired" />
				) : (
					<Badge tone="perk" label={`${formatPrice(amountCents * recipientCount)} in all`} />
				)}
			</View>
			{message ? <AppText>“{message}”</AppText> : null}
			<AppText variant="caption" color="textSecondary">
				{`Given ${creationDate} · until ${formatExpiryDate(expiresOn)}`}
			</AppText>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.xs },
		header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
		title: { flexGrow: 1 },
	});
}
