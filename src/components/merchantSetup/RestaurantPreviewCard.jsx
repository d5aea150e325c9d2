import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { splitAddress } from "../../utils/geocodeResults";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CoverImage from "../ui/CoverImage";
import ListRow from "../ui/ListRow";

const COVER_HEIGHT = 124;

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function RestaurantPreviewCard({ restaurant }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const { id, name, cuisines, address, photo } = restaurant;
	const photoUrl = useMediaUrl(photo?.headerPath);

	return (
		<Card isPadded={false} onPress={() => navigation.navigate("Restaurant", { restaurantId: id })}>
			<CoverImage seed={id} uri={photoUrl} cuisineId={cuisines[0]} height={COVER_HEIGHT} />
			<ListRow
				title={name}
				subtitle={`${getCuisine(cuisines[0]).label} · ${splitAddress(address).firstLine}`}
				style={styles.details}
			/>
			<Badge tone="overlay" icon="eye" label="View as a customer" style={styles.badge} />
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		details: { paddingHorizontal: spacing.lg },
		badge: { position: "absolute", top: spacing.sm, left: spacing.sm },
	});
}
