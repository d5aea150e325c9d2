import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import Button from "./Button";
import Illustration from "./Illustration";

// Below this window height, the full-size illustration would push the action out of view on Home.
const COMPACT_BREAKPOINT_HEIGHT = 740;

/**
 * Fills its container with an illustration, an explanation and the next action.
 *
 * @param {object} props
 * @param {string} props.illustration
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction] The button is shown only if this is set.
 * @param {boolean} [props.isActionLoading]
 */
export default function EmptyStateView({
	illustration,
	title,
	message,
	actionLabel,
	onAction,
	isActionLoading,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const isCompact = useWindowDimensions().height < COMPACT_BREAKPOINT_HEIGHT;

	return (
		<View style={[styles.container, isCompact && styles.compactContainer]}>
			<View style={[styles.circle, isCompact && styles.compactCircle]}>
				<Illustration name={illustration} size={isCompact ? 52 : 88} />
			</View>
			<AppText role="heading" variant="heading" style={styles.text}>
				{title}
			</AppText>
			{message ? (
				<AppText color="textSecondary" style={styles.text}>
					{message}
				</AppText>
			) : null}
			{onAction && (
				<Button
					label={actionLabel}
					size="small"
					isLoading={isActionLoading}
					onPress={() => onAction()}
					style={styles.action}
				/>
			)}
		</View>
	);
}

function createStyleSheet({ radii, spacing, tones }) {
	return StyleSheet.create({
		container: {
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.xxxl,
		},
		compactContainer: { paddingVertical: spacing.sm },
		circle: {
			marginBottom: spacing.sm,
			padding: spacing.xxxl,
			borderRadius: radii.pill,
			backgroundColor: tones.accent.tint,
		},
		compactCircle: { marginBottom: 0, padding: spacing.lg },
		text: { maxWidth: 300, textAlign: "center" },
		action: { marginTop: spacing.sm },
	});
}
