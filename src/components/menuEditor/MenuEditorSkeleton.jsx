import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Skeleton from "../ui/Skeleton";

const ROW_COUNT = 6;

export default function MenuEditorSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.container}>
			<Skeleton height={52} radius="control" />
			<Skeleton width="80%" height={24} />
			<Skeleton width="35%" height={26} />
			{Array.from({ length: ROW_COUNT }, (_, index) => (
				<View key={index} style={styles.row}>
					<Skeleton width={56} height={56} radius="control" />
					<View style={styles.texts}>
						<Skeleton width="80%" />
						<Skeleton width="35%" height={12} />
					</View>
					<Skeleton width={88} height={34} radius="pill" />
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		container: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1, gap: spacing.sm },
	});
}
