import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "../ui/Card";
import Skeleton from "../ui/Skeleton";

const CARD_COUNT = 2;

export default function QueueSkeleton() {
	const { sizes } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.container}>
			<Skeleton height={sizes.touchTarget} radius="control" />
			{Array.from({ length: CARD_COUNT }, (_, index) => (
				<Card key={index} style={styles.card}>
					<View style={styles.header}>
						<Skeleton width="40%" height={28} />
						<Skeleton width="35%" height={24} radius="pill" />
					</View>
					<Skeleton width="65%" />
					<Skeleton width="45%" />
					<Skeleton height={sizes.touchTarget} radius="control" />
				</Card>
			))}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		container: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.xs },
		card: { gap: spacing.md },
		header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	});
}
