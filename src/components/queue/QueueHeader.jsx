import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import MerchantStatusBadge from "./MerchantStatusBadge";

/**
 * Replaces ScreenHeader, whose single row can't hold four controls at a width of 360 points.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse | null} [props.restaurant]
 */
export default function QueueHeader({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();

	return (
		<View style={[styles.header, { paddingTop: insets.top }]}>
			<View style={styles.row}>
				<AppText variant="overline" color="textSecondary" numberOfLines={1} style={styles.name}>
					{restaurant?.name}
				</AppText>
				{restaurant && (
					<Button
						label="History"
						aria-label="Order history"
						variant="text"
						size="small"
						onPress={() => navigation.navigate("OrderHistory")}
					/>
				)}
				<IconButton
					icon="swap-horizontal"
					label="Switch to ordering"
					onPress={() => navigation.navigate("CustomerTabs")}
				/>
			</View>
			<View style={styles.row}>
				<View style={styles.titleAndStatus}>
					<AppText role="heading" variant="largeTitle" style={styles.title}>
						Orders
					</AppText>
					{restaurant && <MerchantStatusBadge key={restaurant.id} restaurant={restaurant} />}
				</View>
				{restaurant && (
					<IconButton
						icon="scan"
						variant="filled"
						label="Find an order"
						onPress={() => navigation.navigate("FindOrder")}
					/>
				)}
			</View>
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		header: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			minHeight: sizes.touchTarget,
		},
		name: { flex: 1 },
		titleAndStatus: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
		title: { flexGrow: 1 },
	});
}
