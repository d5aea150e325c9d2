import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "../ui/Card";
import Skeleton from "../ui/Skeleton";
import { COVER_HEIGHT } from "./RestaurantCard";

const CARD_COUNT = 3;

export default function RestaurantListSkeleton() {
	const styles = useThemedStyles(createStyleSheet);

	return Array.from({ length: CARD_COUNT }, (_, index) => (
		<Card key={index} isPadded={false}>
			<Skeleton height={COVER_HEIGHT} radius="none" />
			<View style={styles.details}>
				<Skeleton width="55%" />
				<Skeleton width="75%" height={12} />
			</View>
		</Card>
	));
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		details: { gap: spacing.sm, padding: spacing.lg },
	});
}
