import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatWeeklyHours } from "../../utils/weeklyHours";
import AppText from "../ui/AppText";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").OpeningHours[]} props.hours
 * @param {number} props.currentDay The ISO weekday in the restaurant's time zone.
 */
export default function WeeklyHours({ hours, currentDay }) {
	const styles = useThemedStyles(createStyleSheet);

	return formatWeeklyHours(hours).map(({ day, name, intervals }) => {
		const isToday = day === currentDay;
		const textProps = isToday ? { variant: "bodyStrong" } : { color: "textSecondary" };
		return (
			<View key={day} accessible style={styles.row}>
				<AppText {...textProps} style={styles.day}>
					{isToday ? `${name} (today)` : name}
				</AppText>
				<AppText {...textProps} align="right">
					{intervals.join("\n") || "Closed"}
				</AppText>
			</View>
		);
	});
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.xs },
		day: { flex: 1 },
	});
}
