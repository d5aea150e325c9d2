import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "../ui/Card";
import Skeleton from "../ui/Skeleton";
import AmountSummarySkeleton from "./AmountSummarySkeleton";

export default function CheckoutSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<>
			<Card style={styles.card}>
				<RowSkeleton imageSize={24} />
				<Skeleton height={44} radius="control" />
			</Card>
			<Card style={styles.card}>
				<RowSkeleton imageSize={48} />
				<RowSkeleton imageSize={48} />
			</Card>
			<Card>
				<RowSkeleton imageSize={24} />
			</Card>
			<AmountSummarySkeleton />
		</>
	);
}

function RowSkeleton({ imageSize }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.row}>
			<Skeleton width={imageSize} height={imageSize} />
			<View style={styles.texts}>
				<Skeleton width="60%" />
				<Skeleton width="40%" height={12} />
			</View>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.lg },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1, gap: spacing.sm },
	});
}
