import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatTargetName } from "../../utils/queueMessages";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import IconButton from "../ui/IconButton";
import QueueEntryLine from "./QueueEntryLine";

/**
 * One customer's order within a run.
 *
 * @param {object} props
 * @param {import("../../utils/queueRuns").LabeledRunOrder} props.runOrder
 * @param {boolean} props.isStateVisible
 * @param {(runOrder: object) => void} [props.onReject] The button is shown only if this is set.
 */
export default function RunOrderSection({ runOrder, isStateVisible, onReject }) {
	const styles = useThemedStyles(createStyleSheet);
	const isOffline = useIsOffline();
	const isPlaced = runOrder.state === "placed";

	return (
		<View testID="run-order" style={styles.section}>
			<View style={styles.contents}>
				<View style={styles.header}>
					<AppText
						role="heading"
						variant="captionStrong"
						color="textSecondary"
						style={styles.label}
					>
						{runOrder.label}
					</AppText>
					{isStateVisible && !isPlaced && (
						<Badge label="Accepted" tone="success" icon="checkmark" />
					)}
				</View>
				<View style={styles.lines}>
					{runOrder.lines.map((line, index) => (
						<QueueEntryLine key={index} line={line} />
					))}
				</View>
			</View>
			{onReject && isPlaced && (
				<IconButton
					icon="close-circle-outline"
					color="textSecondary"
					label={`Reject ${formatTargetName(runOrder)}`}
					disabled={isOffline}
					onPress={() => onReject(runOrder)}
					style={styles.rejectButton}
				/>
			)}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		section: { flexDirection: "row" },
		contents: { flex: 1, gap: spacing.xs },
		header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		label: { flex: 1, textTransform: "uppercase" },
		lines: { gap: spacing.sm },
		// Aligns the glyph, not its touch target, with the card's padding.
		rejectButton: { marginRight: -spacing.sm },
	});
}
