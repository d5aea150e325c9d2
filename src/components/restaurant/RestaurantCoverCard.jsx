import { StyleSheet } from "react-native";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "../ui/Card";
import CoverImage from "../ui/CoverImage";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";

/**
 * A restaurant's cover above a title and a subtitle.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantSummary} props.restaurant
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {() => void} [props.onPress]
 */
export default function RestaurantCoverCard({ restaurant, title, subtitle, onPress }) {
	const styles = useThemedStyles(createStyleSheet);
	const photoUrl = useMediaUrl(restaurant.photo?.headerPath);

	return (
		<Card isPadded={false} onPress={onPress}>
			<CoverImage
				seed={restaurant.id}
				uri={photoUrl}
				cuisineId={restaurant.cuisines[0]}
				height={104}
			/>
			<ListRow
				title={title}
				subtitle={subtitle}
				trailing={onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
				style={styles.row}
			/>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { paddingHorizontal: spacing.lg },
	});
}
