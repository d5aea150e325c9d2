import { StyleSheet, View } from "react-native";

import { useExposedCoverHeight } from "../../hooks/useExposedCoverHeight";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { MENU_THUMBNAIL_SIZE } from "../../utils/menuLayout";
import Skeleton from "../ui/Skeleton";

const ROW_COUNT = 4;

export default function RestaurantSkeleton() {
	const styles = useThemedStyles(createStyleSheet);
	const coverHeight = useExposedCoverHeight();

	return (
		<>
			<Skeleton height={coverHeight} radius="hero" />
			<Skeleton width="60%" height={28} />
			<Skeleton width="75%" />
			<Skeleton height={36} style={styles.tabs} />
			{Array.from({ length: ROW_COUNT }, (_, index) => (
				<View key={index} style={styles.row}>
					<View style={styles.texts}>
						<Skeleton width="55%" />
						<Skeleton width="90%" height={12} />
						<Skeleton width="25%" />
					</View>
					<Skeleton width={MENU_THUMBNAIL_SIZE} height={MENU_THUMBNAIL_SIZE} radius="control" />
				</View>
			))}
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		tabs: { marginVertical: spacing.md },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.sm },
		texts: { flex: 1, gap: spacing.md },
	});
}
