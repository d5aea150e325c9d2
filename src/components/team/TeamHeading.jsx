import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";

/**
 * @param {object} props
 * @param {import("react").ReactNode} props.image
 * @param {string} props.title
 * @param {string} props.subtitle
 */
export default function TeamHeading({ image, title, subtitle }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.heading}>
			{image}
			<AppText role="heading" variant="title" align="center">
				{title}
			</AppText>
			<AppText color="textSecondary" align="center">
				{subtitle}
			</AppText>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		heading: { alignItems: "center", gap: spacing.xs, marginBottom: spacing.xs },
	});
}
