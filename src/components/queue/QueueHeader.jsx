import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import MerchantStatusBadge from "./MerchantStatusBadge";

/**
 * Replaces ScreenHeader, which would wrap the controls to a second row. Here the title shrinks
 * instead, which leaves the height to the entries.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse | null} [props.restaurant]
 */
export default function QueueHeader({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();

	return (
		<View style={[styles.header, { marginTop: insets.top }]}>
			<AppText variant="overline" color="textSecondary" numberOfLines={1} style={styles.name}>
				{restaurant?.name}
			</AppText>
			<View style={styles.row}>
				<AppText
					role="heading"
					variant="largeTitle"
					numberOfLines={1}
					adjustsFontSizeToFit
					style={styles.title}
				>
					Orders
				</AppText>
				{restaurant && (
					<>
						<MerchantStatusBadge key={restaurant.id} restaurant={restaurant} />
						<IconButton
							icon="scan"
							variant="filled"
							label="Find an order"
							onPress={() => navigation.navigate("FindOrder")}
						/>
					</>
				)}
			</View>
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		header: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: spacing.xs },
		name: { marginRight: sizes.control },
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: sizes.touchTarget,
			// Aligns the title with that of the other tabs.
			marginTop: -spacing.xs,
		},
		title: { flex: 1 },
	});
}
