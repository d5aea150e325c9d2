import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import { getStockStatus } from "../../utils/menuStock";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";

const CHOICES = [
	{ status: "available", label: "In stock", tone: "success" },
	{ status: "sold_out_today", label: "Out today", tone: "accent" },
	{ status: "sold_out", label: "Out indefinitely", tone: "danger" },
];

/**
 * @param {object} props
 * @param {{name: string, available: boolean, soldOutUntil?: string | null}} props.itemOrOption
 * @param {(status: import("../../services/api/schema").StockStatus) => void} props.onChange
 */
export default function StockControl({ itemOrOption, onChange }) {
	const { tones } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const currentStatus = getStockStatus(itemOrOption);

	function selectStatus(status) {
		playSelectionHaptic();
		onChange(status);
	}

	return (
		<View role="radiogroup" style={styles.track}>
			{CHOICES.map(({ status, label, tone }) => {
				const isSelected = status === currentStatus;
				const { text, tint } = tones[tone];
				return (
					<AppPressable
						key={status}
						role="radio"
						aria-label={`${itemOrOption.name}: ${label}`}
						aria-checked={isSelected}
						onPress={() => selectStatus(status)}
						style={[styles.segment, isSelected && { backgroundColor: tint, borderColor: text }]}
					>
						<AppText
							variant="captionStrong"
							color="textSecondary"
							align="center"
							style={isSelected && { color: text }}
						>
							{label}
						</AppText>
					</AppPressable>
				);
			})}
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		track: {
			flexDirection: "row",
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		segment: {
			flexGrow: 1,
			flexShrink: 1,
			justifyContent: "center",
			minHeight: sizes.touchTarget,
			paddingHorizontal: spacing.sm,
			borderWidth: 1,
			borderColor: "transparent",
			borderRadius: radii.control,
		},
	});
}
