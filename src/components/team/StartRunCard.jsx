import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import HeroCard from "../ui/HeroCard";
import Icon from "../ui/Icon";

export default function StartRunCard() {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<AppPressable aria-label="Start a run" onPress={() => navigation.navigate("StartRun")}>
			<HeroCard illustration="takeout-box">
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
			</HeroCard>
		</AppPressable>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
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
	});
}
