import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** The last row of an order's card, which opens the order's run. */
export default function RunLinkRow({ runId }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppPressable onPress={() => navigation.navigate("RunDetail", { runId })} style={styles.row}>
			<Icon name="people" size={18} color="info" />
			<AppText variant="captionStrong" color="info" style={styles.label}>
				Part of a team run
			</AppText>
			<Icon name="chevron-forward" size={16} color="info" />
		</AppPressable>
	);
}

function createStyleSheet({ colors, sizes, spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: sizes.touchTarget,
			paddingHorizontal: spacing.lg,
			borderTopWidth: 1,
			borderTopColor: colors.border,
		},
		label: { flex: 1 },
	});
}
