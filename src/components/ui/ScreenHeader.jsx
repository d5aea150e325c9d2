import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "./AppText";
import IconButton from "./IconButton";

/**
 * The title row of Screen.
 *
 * @param {object} props
 * @param {"compact" | "large"} props.variant Only "compact" has a back button.
 * @param {string} [props.title]
 * @param {string} [props.overline]
 * @param {() => void} [props.onBack] Defaults to navigation.goBack if there is a previous route.
 * @param {import("react").ReactNode} [props.action]
 */
export default function ScreenHeader({ variant, title, overline, onBack, action }) {
	const styles = useThemedStyles(createStyleSheet);
	// useNavigation throws outside a navigator, where start-up and error screens are rendered.
	const navigation = useContext(NavigationContext);
	const isLarge = variant === "large";
	// canGoBack() is still false during the first render of a screen opened by a deep link.
	const navigationState = navigation?.getState();
	const hasPreviousRoute = navigationState?.type === "stack" && navigationState.index > 0;
	const hasBackButton = !isLarge && (Boolean(onBack) || hasPreviousRoute);

	function handleBackPress() {
		if (onBack) {
			onBack();
		} else {
			navigation.goBack();
		}
	}

	if (!title && !action && !hasBackButton) {
		return null;
	}
	return (
		<View style={styles.header}>
			{hasBackButton && (
				<IconButton
					icon="chevron-back"
					iconSize={24}
					label="Back"
					onPress={handleBackPress}
					style={styles.backButton}
				/>
			)}
			<View style={styles.titles}>
				{overline ? (
					<AppText variant="overline" color="textSecondary" numberOfLines={1}>
						{overline}
					</AppText>
				) : null}
				{title ? (
					<AppText
						role="heading"
						variant={isLarge ? "largeTitle" : "subheading"}
						numberOfLines={isLarge && title.includes(" ") ? 2 : 1}
						adjustsFontSizeToFit={isLarge}
					>
						{title}
					</AppText>
				) : null}
			</View>
			{action ? <View style={styles.actions}>{action}</View> : null}
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		header: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			gap: spacing.sm,
			paddingHorizontal: spacing.page,
			paddingTop: spacing.sm,
			paddingBottom: spacing.xs,
		},
		// Aligns the glyph, not its touch target, with the page margin.
		backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
		// minWidth wraps wide actions to a second line before they can split the title.
		titles: { flex: 1, justifyContent: "center", minWidth: "42%", minHeight: sizes.touchTarget },
		actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	});
}
