import { StyleSheet, View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describePointsEntry, formatPointsChange } from "../../utils/pointsMessages";
import { formatDay, MINUTE_MS } from "../../utils/time";
import { getDeviceTimeZone } from "../../utils/timeZones";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Divider from "../ui/Divider";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";

const DEVICE_TIME_ZONE = getDeviceTimeZone();

/**
 * One row of the points history. The rows of a virtualized list together draw one card.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").PointsEntryResponse} props.entry
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 */
export default function PointsEntryRow({ entry, isFirst, isLast }) {
	const styles = useThemedStyles(createStyleSheet);
	const day = formatDay(entry.createdAt, DEVICE_TIME_ZONE, useNow(MINUTE_MS));
	const { title, icon, detail, colleagueName } = describePointsEntry(entry);

	return (
		<View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
			{!isFirst && <Divider />}
			<ListRow
				accessible
				title={title}
				subtitle={detail ? `${day} · ${detail}` : day}
				leading={
					colleagueName ? (
						<Avatar name={colleagueName} />
					) : (
						<View style={styles.iconCircle}>
							<Icon name={icon} color="onPrimary" />
						</View>
					)
				}
				trailing={
					<AppText variant="bodyStrong" color={entry.amount > 0 ? "success" : "textSecondary"}>
						{formatPointsChange(entry.amount)}
					</AppText>
				}
			/>
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		row: {
			paddingHorizontal: spacing.lg,
			borderRightWidth: 1,
			borderLeftWidth: 1,
			borderColor: colors.border,
			backgroundColor: colors.surface,
		},
		firstRow: {
			borderTopWidth: 1,
			borderTopLeftRadius: radii.card,
			borderTopRightRadius: radii.card,
		},
		lastRow: {
			marginBottom: spacing.md,
			borderBottomWidth: 1,
			borderBottomLeftRadius: radii.card,
			borderBottomRightRadius: radii.card,
		},
		iconCircle: {
			alignItems: "center",
			justifyContent: "center",
			width: 36,
			height: 36,
			borderRadius: radii.pill,
			backgroundColor: colors.primary,
		},
	});
}
