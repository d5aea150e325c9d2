import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getRangeError, isSameRange, listRangePresets } from "../../utils/dateRanges";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import DateField from "../ui/DateField";

/** @import { DateRange } from "../../utils/dateRanges" */

/**
 * @param {object} props
 * @param {DateRange} props.initialRange
 * @param {import("../../utils/calendarDates").CalendarDate} props.today
 * @param {(range: DateRange) => void} props.onSubmit A preset submits immediately.
 */
export default function DateRangeForm({ initialRange, today, onSubmit }) {
	const styles = useThemedStyles(createStyleSheet);
	const [from, setFrom] = useState(initialRange.from);
	const [to, setTo] = useState(initialRange.to < today ? initialRange.to : today);
	const errorMessage = getRangeError({ from, to });

	return (
		<>
			<View role="radiogroup" aria-label="Common periods" style={styles.presets}>
				{listRangePresets(today).map(({ label, range }) => (
					<Chip
						key={label}
						role="radio"
						label={label}
						isSelected={isSameRange(range, initialRange)}
						onPress={() => onSubmit(range)}
					/>
				))}
			</View>
			<DateField label="Start date" value={from} maxDate={today} onChange={setFrom} />
			<DateField
				label="End date"
				value={to}
				maxDate={today}
				errorMessage={errorMessage}
				onChange={setTo}
			/>
			<Button
				label="Show these dates"
				disabled={Boolean(errorMessage)}
				onPress={() => onSubmit({ from, to })}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
	});
}
