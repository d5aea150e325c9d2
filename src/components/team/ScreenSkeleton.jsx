import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import CardListSkeleton from "../ui/CardListSkeleton";
import Skeleton from "../ui/Skeleton";

/** The loading state of Team and Start run. */
export default function ScreenSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.content}>
			<Skeleton height={64} radius="card" />
			<Skeleton height={44} radius="control" />
			<CardListSkeleton cardHeight={80} />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
	});
}
