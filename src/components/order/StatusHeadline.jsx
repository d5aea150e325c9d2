import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";

/**
 * A status and its explanation. A change of headline is announced to screen readers.
 *
 * @param {object} props
 * @param {string} props.headline
 * @param {string} props.message
 */
export default function StatusHeadline({ headline, message }) {
	const styles = useThemedStyles(createStyleSheet);
	useAnnouncement(headline);

	return (
		<View style={styles.container}>
			<AppText role="heading" variant="largeTitle">
				{headline}
			</AppText>
			<AppText color="textSecondary">{message}</AppText>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		container: { gap: spacing.xs, marginBottom: spacing.xs },
	});
}
