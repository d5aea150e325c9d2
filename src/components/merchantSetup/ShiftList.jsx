import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { closesNextDay, createNextShift } from "../../utils/shifts";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import TimeField from "../ui/TimeField";

const MAX_SHIFT_COUNT = 6;

/**
 * @param {object} props
 * @param {import("../../utils/shifts").Shift[]} props.shifts At least one.
 * @param {(shifts: import("../../utils/shifts").Shift[]) => void} props.onChange
 */
export default function ShiftList({ shifts, onChange }) {
	const styles = useThemedStyles(createStyleSheet);

	function updateShift(shiftIndex, changes) {
		onChange(
			shifts.map((shift, index) => (index === shiftIndex ? { ...shift, ...changes } : shift)),
		);
	}

	return (
		<>
			{shifts.map((shift, index) => (
				<View key={index} style={styles.shift}>
					<TimeField
						label={index === 0 ? "Opens" : "Reopens"}
						value={shift.open}
						onChange={(open) => updateShift(index, { open })}
						style={styles.time}
					/>
					<TimeField
						label={closesNextDay(shift) ? "Closes next day" : "Closes"}
						value={shift.close}
						onChange={(close) => updateShift(index, { close })}
						style={styles.time}
					/>
					{shifts.length > 1 && (
						<IconButton
							icon="trash-outline"
							color="textSecondary"
							label={`Remove shift ${index + 1}`}
							onPress={() => onChange(shifts.filter((otherShift) => otherShift !== shift))}
						/>
					)}
				</View>
			))}
			{shifts.length < MAX_SHIFT_COUNT && (
				<Button
					label="Add a shift"
					icon="add"
					variant="secondary"
					size="small"
					onPress={() => onChange([...shifts, createNextShift(shifts.at(-1))])}
				/>
			)}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		shift: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
		time: { flex: 1 },
	});
}
