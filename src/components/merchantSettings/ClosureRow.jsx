import moment from "moment";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatClosureDates, formatClosureDays } from "../../utils/closedDates";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";

/**
 * @param {object} props
 * @param {{from: string, to: string}} props.range
 * @param {import("../../utils/calendarDates").CalendarDate} props.today
 * @param {boolean} props.disabled
 * @param {() => void} props.onRemove
 */
export default function ClosureRow({ range, today, disabled, onRemove }) {
	const styles = useThemedStyles(createStyleSheet);
	const firstDay = moment.utc(range.from);
	const datesText = formatClosureDates(range, today);

	return (
		<ListRow
			leading={
				<View aria-hidden style={styles.dateTile}>
					<AppText
						variant="overline"
						color="onPrimary"
						allowFontScaling={false}
						style={styles.month}
					>
						{firstDay.format("MMM")}
					</AppText>
					<AppText variant="heading" allowFontScaling={false} style={styles.day}>
						{firstDay.date()}
					</AppText>
				</View>
			}
			title={datesText}
			subtitle={formatClosureDays(range)}
			trailing={
				<Button
					label="Reopen"
					aria-label={`Reopen ${datesText}`}
					variant="text"
					size="small"
					requiresConnection
					disabled={disabled}
					onPress={onRemove}
					style={styles.button}
				/>
			}
		/>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		dateTile: {
			width: sizes.touchTarget,
			borderRadius: radii.small,
			backgroundColor: tones.accent.tint,
			overflow: "hidden",
		},
		month: { textAlign: "center", backgroundColor: colors.primary },
		day: { paddingVertical: 2, textAlign: "center" },
		button: { marginHorizontal: -spacing.sm },
	});
}
