import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatTargetName } from "../../utils/queueMessages";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Divider from "../ui/Divider";
import Icon from "../ui/Icon";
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
	const isPlaced = runOrder.state === "placed";

	return (
		<View testID="run-order" style={styles.section}>
			<View style={styles.header}>
				<Icon name="bag-handle" size={16} color="info" />
				<AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
					{runOrder.label}
				</AppText>
				{isStateVisible && isPlaced && <Badge label="To accept" tone="accent" icon="time" />}
				{isStateVisible && !isPlaced && <Badge label="Accepted" tone="success" icon="checkmark" />}
				{onReject && isPlaced && (
					<Button
						label="Reject"
						aria-label={`Reject ${formatTargetName(runOrder)}`}
						variant="dangerText"
						size="small"
						requiresConnection
						onPress={() => onReject(runOrder)}
						style={styles.rejectButton}
					/>
				)}
			</View>
			<View style={styles.lines}>
				{runOrder.lines.map((line, index) => (
					<QueueEntryLine key={index} line={line} />
				))}
				<Divider />
			</View>
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		// The header's touch target height replaces the parent's gap.
		section: { marginTop: -spacing.md },
		header: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: sizes.touchTarget,
		},
		label: { flex: 1, textTransform: "uppercase" },
		rejectButton: { marginRight: -spacing.sm },
		lines: { gap: spacing.md },
	});
}
