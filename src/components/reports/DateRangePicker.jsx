import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatRange, shiftRange } from "../../utils/dateRanges";
import BottomSheet from "../modals/BottomSheet";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import DateRangeForm from "./DateRangeForm";

/** @import { DateRange } from "../../utils/dateRanges" */

/**
 * The period of a report: arrows to the adjacent periods, and a sheet for any other.
 *
 * @param {object} props
 * @param {DateRange} props.range
 * @param {import("../../utils/calendarDates").CalendarDate} props.today
 * @param {(range: DateRange) => void} props.onChange
 */
export default function DateRangePicker({ range, today, onChange }) {
	const styles = useThemedStyles(createStyleSheet);
	const [isSheetVisible, setIsSheetVisible] = useState(false);
	const rangeText = formatRange(range);

	function handleSubmit(selectedRange) {
		setIsSheetVisible(false);
		onChange(selectedRange);
	}

	return (
		<View style={styles.row}>
			<IconButton
				icon="chevron-back"
				color="accent"
				label="Previous period"
				onPress={() => onChange(shiftRange(range, -1))}
			/>
			<AppPressable
				aria-label={`${rangeText}, change dates`}
				onPress={() => setIsSheetVisible(true)}
				style={styles.rangeButton}
			>
				<AppText
					variant="bodyStrong"
					numberOfLines={1}
					adjustsFontSizeToFit
					style={styles.rangeText}
				>
					{rangeText}
				</AppText>
				<Icon name="chevron-down" size={16} color="textSecondary" />
			</AppPressable>
			<IconButton
				icon="chevron-forward"
				color="accent"
				label="Next period"
				disabled={range.to >= today}
				onPress={() => onChange(shiftRange(range, 1))}
			/>
			<BottomSheet
				isVisible={isSheetVisible}
				title="Choose dates"
				onClose={() => setIsSheetVisible(false)}
			>
				<DateRangeForm initialRange={range} today={today} onSubmit={handleSubmit} />
			</BottomSheet>
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", alignItems: "center" },
		rangeButton: {
			flex: 1,
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.sm,
			minHeight: sizes.touchTarget,
		},
		rangeText: { flexShrink: 1 },
	});
}
