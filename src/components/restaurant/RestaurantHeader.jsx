import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectRun, useCartStore } from "../../stores/useCartStore";
import { describeBonus } from "../../utils/perkMessages";
import RestaurantStampCard from "../rewards/RestaurantStampCard";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import RestaurantInfoButton from "./RestaurantInfoButton";

/** @param {{restaurant: import("../../services/api/schema").RestaurantResponse}} props */
export default function RestaurantHeader({ restaurant }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const isOffline = useIsOffline();
	const isInRun = useCartStore((cart) => selectRun(cart, restaurant.id) !== null);
	const isTakingOrders = !restaurant.unavailableReason;

	return (
		<View style={styles.header}>
			<AppText role="heading" variant="title">
				{restaurant.name}
			</AppText>
			<View style={styles.detailsRow}>
				<RestaurantInfoButton restaurant={restaurant} />
				{isTakingOrders && !isInRun && (
					<Button
						label="Start run"
						icon="people"
						variant="secondary"
						size="small"
						onPress={() => navigation.navigate("StartRun", { restaurantId: restaurant.id })}
					/>
				)}
			</View>
			{!isTakingOrders && !isOffline && (
				<Banner
					tone="accent"
					icon="time-outline"
					message={ERROR_MESSAGES.restaurant_unavailable}
					style={styles.banner}
				/>
			)}
			{restaurant.bonusPercent > 0 && (
				<Banner
					tone="perk"
					icon="briefcase"
					message={describeBonus(restaurant.bonusPercent)}
					style={styles.banner}
				/>
			)}
			<RestaurantStampCard restaurant={restaurant} />
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		header: { paddingHorizontal: spacing.page },
		detailsRow: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			marginTop: 2,
			marginBottom: spacing.sm,
		},
		banner: { marginBottom: spacing.sm },
	});
}
