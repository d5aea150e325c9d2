import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import CardListSkeleton from "../ui/CardListSkeleton";
import Skeleton from "../ui/Skeleton";

export default function MenuEditorSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.container}>
			<Skeleton height={52} radius="control" />
			<Skeleton width="40%" height={26} />
			<CardListSkeleton cardHeight={128} />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		container: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
	});
}
