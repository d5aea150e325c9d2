import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getSlotColumnIndex, isSamePickupTime, SLOTS_PER_HOUR } from "../../utils/pickupSlots";
import { formatTime, toZonedMoment } from "../../utils/time";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";

const COLUMN_WIDTH_PERCENT = 100 / SLOTS_PER_HOUR;

/**
 * Consecutive pickup slots, with one hour in each row.
 *
 * @param {object} props
 * @param {string} props.label The accessible name of the group.
 * @param {import("../../services/api/schema").PickupSlot[]} props.slots
 * @param {string} props.timeZone
 * @param {string | null} props.selectedPickupAt
 * @param {(pickupAt: string) => void} props.onSelect
 */
export default function PickupSlotGrid({ label, slots, timeZone, selectedPickupAt, onSelect }) {
	const styles = useThemedStyles(createStyleSheet);
	const emptyCellCount = getSlotColumnIndex(slots[0].pickupAt, timeZone);

	return (
		<View role="radiogroup" aria-label={label} style={styles.grid}>
			{Array.from({ length: emptyCellCount }, (_, index) => (
				<View key={index} style={styles.cell}>
					<View style={[styles.slot, styles.unavailableSlot, styles.emptySlot]} />
				</View>
			))}
			{slots.map((slot) => (
				<View key={slot.pickupAt} style={styles.cell}>
					<SlotOption
						slot={slot}
						timeZone={timeZone}
						isSelected={isSamePickupTime(slot.pickupAt, selectedPickupAt)}
						onPress={() => onSelect(slot.pickupAt)}
					/>
				</View>
			))}
		</View>
	);
}

function SlotOption({ slot: { pickupAt, available }, timeZone, isSelected, onPress }) {
	const styles = useThemedStyles(createStyleSheet);
	const zonedTime = toZonedMoment(pickupAt, timeZone);
	const label = formatTime(pickupAt, timeZone);
	const textStyle = isSelected && styles.selectedText;

	return (
		<AppPressable
			role="radio"
			aria-label={available ? label : `${label}, full`}
			aria-checked={isSelected}
			disabled={!available}
			onPress={onPress}
			style={[styles.slot, isSelected && styles.selectedSlot, !available && styles.unavailableSlot]}
		>
			<AppText
				variant={available ? "bodyStrong" : "body"}
				color={available ? "text" : "textSecondary"}
				numberOfLines={1}
				adjustsFontSizeToFit
				style={textStyle}
			>
				{zonedTime.format("h:mm")}
			</AppText>
			<AppText variant="label" color="textSecondary" style={textStyle}>
				{available ? zonedTime.format("a") : "Full"}
			</AppText>
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
		cell: { width: `${COLUMN_WIDTH_PERCENT}%`, padding: spacing.xs },
		slot: {
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			minHeight: sizes.control,
			padding: spacing.xs,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.control,
			backgroundColor: colors.surfaceElevated,
		},
		selectedSlot: { borderColor: colors.accentBorder, backgroundColor: tones.accent.tint },
		selectedText: { color: tones.accent.text },
		unavailableSlot: { backgroundColor: colors.surface },
		emptySlot: { borderStyle: "dashed" },
	});
}
