import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import NotchedDivider from "../ui/NotchedDivider";
import PickupCode from "./PickupCode";
import QrCode from "./QrCode";

const QR_CODE_SIZE = 104;

/**
 * A pickup code in digits and as a QR code, which encodes nothing else.
 *
 * @param {object} props
 * @param {string} props.code
 * @param {string} props.label Shown under the code, such as who collects what.
 * @param {string} props.trailingLabel Shown at the right edge, such as the amount paid.
 */
export default function PickupTicket({ code, label, trailingLabel }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Gradient colors={gradients.hero} style={styles.ticket}>
			<View style={styles.codeRow}>
				<View style={styles.codeTexts}>
					<AppText aria-hidden variant="overline" color="onPrimary">
						Pickup code
					</AppText>
					<PickupCode
						testID="pickup-code"
						code={code}
						variant="largeCode"
						color="onPrimary"
						adjustsFontSizeToFit
					/>
				</View>
				<View accessible role="img" aria-label="QR code for pickup" style={styles.qrCode}>
					<QrCode value={code} size={QR_CODE_SIZE} />
				</View>
			</View>
			<NotchedDivider color="onPrimary" />
			<View style={styles.footer}>
				<AppText variant="bodyStrong" color="onPrimary" style={styles.label}>
					{label}
				</AppText>
				<AppText variant="bodyStrong" color="onPrimary">
					{trailingLabel}
				</AppText>
			</View>
		</Gradient>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		ticket: { borderRadius: radii.hero, overflow: "hidden" },
		codeRow: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			padding: spacing.xl,
			paddingBottom: spacing.sm,
		},
		codeTexts: { flex: 1 },
		qrCode: { borderRadius: radii.control, overflow: "hidden" },
		footer: {
			flexDirection: "row",
			flexWrap: "wrap",
			columnGap: spacing.md,
			paddingHorizontal: spacing.xl,
			paddingTop: spacing.xs,
			paddingBottom: spacing.lg,
		},
		label: { flexGrow: 1, flexShrink: 1 },
	});
}
