import { StyleSheet, View } from "react-native";

import Skeleton from "../ui/Skeleton";

const LABEL_WIDTHS = [72, 40, 56];

export default function AmountSummarySkeleton() {
	return LABEL_WIDTHS.map((labelWidth) => (
		<View key={labelWidth} style={styles.row}>
			<Skeleton width={labelWidth} height={18} />
			<Skeleton width={56} height={18} />
		</View>
	));
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", justifyContent: "space-between" },
});
