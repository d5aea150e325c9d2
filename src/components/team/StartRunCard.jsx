import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import Illustration from "../ui/Illustration";

export default function StartRunCard() {
	const navigation = useNavigation();
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppPressable aria-label="Start a run" onPress={() => navigation.navigate("StartRun")}>
			<Gradient colors={gradients.hero} style={styles.card}>
				<View style={styles.texts}>
					<AppText variant="title" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
						Heading out?
					</AppText>
					<AppText variant="captionStrong" color="onPrimary">
						Collect for your colleagues and earn points.
					</AppText>
					<View style={styles.action}>
						<Icon name="walk" size={18} color="onOverlay" />
						<AppText variant="bodyStrong" color="onOverlay">
							Start a run
						</AppText>
					</View>
				</View>
				<Illustration name="takeout-box" size={88} style={styles.illustration} />
			</Gradient>
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		card: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			padding: spacing.xl,
			borderRadius: radii.hero,
		},
		texts: { flex: 1 },
		action: {
			flexDirection: "row",
			alignItems: "center",
			alignSelf: "flex-start",
			gap: spacing.xs,
			marginTop: spacing.md,
			paddingHorizontal: spacing.lg,
			paddingVertical: spacing.md,
			borderRadius: radii.control,
			backgroundColor: colors.onPrimary,
		},
		illustration: { transform: [{ rotate: "8deg" }] },
	});
}
