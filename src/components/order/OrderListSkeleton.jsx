import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "../ui/Card";
import Skeleton from "../ui/Skeleton";

const CARD_COUNT = 4;

export default function OrderListSkeleton({ style }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={[styles.list, style]}>
			<Skeleton width="35%" height={26} />
			{Array.from({ length: CARD_COUNT }, (_, index) => (
				<Card key={index} style={styles.card}>
					<Skeleton width={48} height={48} />
					<View style={styles.texts}>
						<Skeleton width="60%" />
						<Skeleton width="90%" height={12} />
						<Skeleton width="40%" height={12} />
					</View>
				</Card>
			))}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		list: { gap: spacing.md },
		card: { flexDirection: "row", gap: spacing.md },
		texts: { flex: 1, gap: spacing.md },
	});
}
