import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

const OPTION_PREFIXES_BY_QUANTITY = { 1: "", 2: "Both: " };

/** @param {{line: import("../../services/api/schema").OrderLine}} props */
export default function QueueEntryLine({ line }) {
	const styles = useThemedStyles(createStyleSheet);
	const { name, note, optionNames, quantity } = line;
	const optionPrefix = OPTION_PREFIXES_BY_QUANTITY[quantity] ?? `All ${quantity}: `;

	return (
		<View accessible style={styles.line}>
			<View style={styles.row}>
				<View style={[styles.quantity, quantity > 1 && styles.multipleQuantity]}>
					<AppText
						variant="bodyStrong"
						color="onPrimary"
						style={[styles.quantityLabel, quantity === 1 && styles.singleQuantityLabel]}
					>
						{quantity}×
					</AppText>
				</View>
				<View style={styles.texts}>
					<AppText variant="subheading">{name}</AppText>
					{optionNames.length > 0 && (
						<AppText color="textSecondary">
							{optionPrefix}
							{optionNames.join(" · ")}
						</AppText>
					)}
				</View>
			</View>
			{note ? (
				<View style={styles.note}>
					<Icon name="chatbubble" size={14} color="danger" />
					<AppText variant="captionStrong" color="danger" style={styles.texts}>
						{note}
					</AppText>
				</View>
			) : null}
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing, tones }) {
	return StyleSheet.create({
		line: { gap: spacing.sm },
		row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
		quantity: {
			alignItems: "center",
			minWidth: spacing.xxxl,
			paddingHorizontal: spacing.xs,
			paddingVertical: 1,
			borderRadius: radii.small,
			backgroundColor: tones.accent.tint,
		},
		multipleQuantity: { backgroundColor: colors.primary },
		quantityLabel: { fontVariant: ["tabular-nums"] },
		singleQuantityLabel: { color: tones.accent.text },
		texts: { flex: 1 },
		note: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.md,
			paddingVertical: spacing.sm,
			borderRadius: radii.small,
			backgroundColor: tones.danger.tint,
		},
	});
}
