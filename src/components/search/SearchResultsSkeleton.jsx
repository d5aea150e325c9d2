import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "../ui/Card";
import Skeleton from "../ui/Skeleton";

const ROW_COUNT = 5;

export default function SearchResultsSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return Array.from({ length: ROW_COUNT }, (_, index) => (
		<Card key={index} style={styles.row}>
			<Skeleton width={48} height={48} radius="control" />
			<View style={styles.texts}>
				<Skeleton width="55%" />
				<Skeleton width="80%" height={12} />
			</View>
		</Card>
	));
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
		texts: { flex: 1, gap: spacing.sm },
	});
}
