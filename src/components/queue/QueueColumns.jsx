import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectEntriesByState } from "../../utils/queueTiming";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import QueueColumn from "./QueueColumn";
import { QUEUE_SECTIONS } from "./queueSections";

/**
 * Every order state side by side. Other props go to each QueueColumn.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult} props.queueQuery Its data must be defined.
 */
export default function QueueColumns({ queueQuery, ...columnProps }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.columns}>
			{Object.entries(QUEUE_SECTIONS).map(([state, { title, tone }]) => (
				<View key={state} style={styles.column}>
					<View accessible role="heading" style={styles.heading}>
						<AppText variant="heading">{title}</AppText>
						<Badge
							label={String(selectEntriesByState(queueQuery.data, state).length)}
							tone={tone}
						/>
					</View>
					<QueueColumn
						state={state}
						queueQuery={queueQuery}
						hasHistoryButton={state === "ready"}
						contentStyle={styles.columnContent}
						{...columnProps}
					/>
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		columns: { flex: 1, flexDirection: "row", paddingHorizontal: spacing.sm },
		column: { flex: 1 },
		heading: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			marginHorizontal: spacing.sm,
			paddingBottom: spacing.sm,
			borderBottomWidth: 1,
			borderBottomColor: colors.border,
		},
		columnContent: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
	});
}
