import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import Icon from "./Icon";

/**
 * A row with no horizontal padding, for a ListCard or a list. Other props go to the root view.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {number} [props.titleLineCount] Truncates title, which otherwise wraps.
 * @param {number} [props.subtitleLineCount]
 * @param {string} [props.icon] Ionicons name.
 * @param {import("react").ReactNode} [props.leading] Such as an Avatar or a Thumbnail.
 * @param {import("react").ReactNode} [props.trailing] Replaces the chevron of a pressable row.
 * @param {boolean} [props.isDestructive]
 * @param {() => void} [props.onPress]
 */
export default function ListRow({
	title,
	subtitle,
	titleLineCount,
	subtitleLineCount,
	icon,
	leading,
	trailing,
	isDestructive = false,
	onPress,
	style,
	...viewProps
}) {
	const styles = useThemedStyles(createStyleSheet);
	const Container = onPress ? AppPressable : View;

	return (
		<Container onPress={onPress} style={[styles.row, style]} {...viewProps}>
			{icon ? <Icon name={icon} size={22} color={isDestructive ? "danger" : "accent"} /> : null}
			{leading}
			<View style={styles.texts}>
				<AppText
					variant="bodyStrong"
					color={isDestructive ? "danger" : "text"}
					numberOfLines={titleLineCount}
				>
					{title}
				</AppText>
				{subtitle ? (
					<AppText variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
						{subtitle}
					</AppText>
				) : null}
			</View>
			{trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
		</Container>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			minHeight: sizes.control,
			paddingVertical: spacing.md,
		},
		texts: { flex: 1, gap: 2 },
	});
}
