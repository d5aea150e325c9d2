import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Skeleton from "../ui/Skeleton";

export default function RewardsSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.container}>
			<Skeleton height={209} radius="hero" />
			<Skeleton width="40%" height={24} />
			<Skeleton height={124} radius="card" />
			<Skeleton height={124} radius="card" />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		container: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
	});
}
