import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Skeleton from "../ui/Skeleton";

/** The shapes of two KPI cards, a chart and a list. */
export default function ReportSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<>
			<View style={styles.row}>
				<Skeleton height={100} radius="card" style={styles.kpiCard} />
				<Skeleton height={100} radius="card" style={styles.kpiCard} />
			</View>
			<Skeleton height={222} radius="card" />
			<Skeleton width="40%" height={24} />
			<Skeleton height={200} radius="card" />
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.md },
		kpiCard: { flex: 1 },
	});
}
