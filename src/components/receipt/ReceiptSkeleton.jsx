import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AmountSummarySkeleton from "../checkout/AmountSummarySkeleton";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import Skeleton from "../ui/Skeleton";

export default function ReceiptSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<Skeleton width={48} height={48} />
				<Skeleton width="65%" height={28} />
				<Skeleton width="45%" />
			</View>
			<Divider />
			<AmountSummarySkeleton />
			<Divider />
			<AmountSummarySkeleton />
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.xl, padding: spacing.xl },
		header: { alignItems: "center", gap: spacing.md },
	});
}
