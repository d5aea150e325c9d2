import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Svg, { Line } from "react-native-svg";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import PickupCode from "./PickupCode";

const QR_CODE_SIZE = 104;
const QR_CODE_QUIET_ZONE = 14;
const NOTCH_SIZE = 22;

/**
 * A pickup code in digits and as a QR code, which encodes nothing else.
 *
 * @param {object} props
 * @param {string} props.code
 * @param {string} props.label Shown under the code, such as who collects what.
 * @param {string} props.trailingLabel Shown at the right edge, such as the amount paid.
 */
export default function PickupTicket({ code, label, trailingLabel }) {
	const { colors, gradients } = useAppTheme();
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
					<QRCode value={code} size={QR_CODE_SIZE} quietZone={QR_CODE_QUIET_ZONE} />
				</View>
			</View>
			<View aria-hidden style={styles.separator}>
				<View style={styles.notch} />
				{/* iOS doesn't draw a dashed border on a single side. */}
				<View style={styles.dashedLine}>
					<Svg width="100%" height={2}>
						<Line
							x2="100%"
							y1={1}
							y2={1}
							stroke={colors.onPrimary}
							strokeWidth={2}
							strokeDasharray="6 5"
						/>
					</Svg>
				</View>
				<View style={styles.notch} />
			</View>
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

function createStyleSheet({ colors, radii, spacing }) {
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
		separator: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			marginHorizontal: -NOTCH_SIZE / 2,
		},
		notch: {
			width: NOTCH_SIZE,
			height: NOTCH_SIZE,
			borderRadius: radii.pill,
			backgroundColor: colors.background,
		},
		dashedLine: { flex: 1, opacity: 0.3 },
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
