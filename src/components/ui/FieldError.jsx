import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import Icon from "./Icon";

/**
 * The validation message under a control. Renders nothing without a message.
 *
 * @param {object} props
 * @param {string} [props.message]
 */
export default function FieldError({ message }) {
	const styles = useThemedStyles(createStyleSheet);
	useAnnouncement(message);

	if (!message) {
		return null;
	}
	return (
		<View style={styles.row}>
			<Icon name="alert-circle" size={17} color="danger" />
			<AppText role="alert" variant="caption" color="danger" style={styles.message}>
				{message}
			</AppText>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.xs },
		message: { flexShrink: 1 },
	});
}
