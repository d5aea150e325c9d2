import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Skeleton from "../ui/Skeleton";

export default function PerksSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.container}>
			<Skeleton height={196} radius="hero" />
			<Skeleton width="80%" />
			<Skeleton width="50%" height={24} />
			<Skeleton height={220} radius="card" />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		container: { gap: spacing.md },
	});
}
