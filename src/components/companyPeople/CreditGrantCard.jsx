import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useToday } from "../../hooks/useToday";
import { getCalendarDate } from "../../utils/calendarDates";
import { describeGrantRecipients } from "../../utils/creditGrants";
import { formatLastDate, formatShortDate } from "../../utils/shortDates";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import Illustration from "../ui/Illustration";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CreditGrantResponse} props.grant
 * @param {string} props.timeZone The company's.
 */
export default function CreditGrantCard({ grant, timeZone }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const today = useToday(timeZone);
	const { amountCents, recipientCount, message, createdAt, expiresOn } = grant;
	const creationDate = formatShortDate(getCalendarDate(createdAt, timeZone), today);
	const hasSeveralRecipients = recipientCount > 1;

	return (
		<Card accessible style={styles.card}>
			<View style={styles.row}>
				<View style={styles.fill}>
					<AppText variant="heading">
						{formatPrice(amountCents)}
						{hasSeveralRecipients && " each"}
					</AppText>
					<AppText variant="bodyStrong">{describeGrantRecipients(grant)}</AppText>
					{message ? <AppText color="textSecondary">“{message}”</AppText> : null}
				</View>
				<Illustration name="wrapped-gift" size={48} />
			</View>
			<Divider />
			<View style={styles.row}>
				<AppText variant="caption" color="textSecondary" style={styles.fill}>
					{hasSeveralRecipients ? `${formatPrice(amountCents * recipientCount)} given` : "Given"} on{" "}
					{creationDate}
				</AppText>
				{expiresOn < today ? (
					<Badge label="Expired" />
				) : (
					<Badge tone="perk" label={`Until ${formatLastDate(expiresOn, today)}`} />
				)}
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		fill: { flex: 1 },
	});
}
