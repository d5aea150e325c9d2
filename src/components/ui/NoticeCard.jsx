import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import Card from "./Card";
import Illustration from "./Illustration";

/**
 * A card with an illustrated message above its children.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.illustration]
 * @param {boolean} [props.isHighlighted]
 */
export default function NoticeCard({
	title,
	message,
	illustration = "wrapped-gift",
	isHighlighted,
	children,
}) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card isHighlighted={isHighlighted} style={styles.card}>
			<View style={styles.header}>
				<Illustration name={illustration} />
				<View style={styles.texts}>
					<AppText variant="bodyStrong">{title}</AppText>
					{message ? (
						<AppText variant="caption" color="textSecondary">
							{message}
						</AppText>
					) : null}
				</View>
			</View>
			{children}
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md },
		header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1 },
	});
}
