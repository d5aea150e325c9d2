import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useNow } from "../../hooks/useNow";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { selectRun, useCartStore } from "../../stores/useCartStore";
import { splitAddress } from "../../utils/geocodeResults";
import { getOpeningStatus } from "../../utils/openingStatus";
import { describeBonus } from "../../utils/perkMessages";
import RestaurantStampCard from "../rewards/RestaurantStampCard";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import RestaurantInfoSheet from "./RestaurantInfoSheet";

const CLOCK_INTERVAL_MS = 60_000;

/** @param {{restaurant: import("../../services/api/schema").RestaurantResponse}} props */
export default function RestaurantHeader({ restaurant }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const now = useNow(CLOCK_INTERVAL_MS);
	const isOffline = useIsOffline();
	const isInRun = useCartStore((cart) => selectRun(cart, restaurant.id) !== null);
	const [isInfoVisible, setIsInfoVisible] = useState(false);
	const status = getOpeningStatus(restaurant, now);
	const isTakingOrders = !restaurant.unavailableReason;

	return (
		<View style={styles.header}>
			<View style={styles.titleRow}>
				<AppText role="heading" variant="title" style={styles.title}>
					{restaurant.name}
				</AppText>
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
			<AppText variant="caption" color="textSecondary">
				{isTakingOrders ? "Ready" : "Usually ready"} in {restaurant.prepMinutesDefault} min ·{" "}
				<AppText variant="caption" color={status.color}>
					{status.label}
				</AppText>
			</AppText>
			<AppPressable
				aria-label={`Hours and map, ${restaurant.address}`}
				onPress={() => setIsInfoVisible(true)}
				style={styles.infoButton}
			>
				<Icon name="location-outline" size={16} color="textSecondary" />
				<AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.address}>
					{splitAddress(restaurant.address).firstLine}
				</AppText>
				<AppText variant="captionStrong" color="accent">
					Hours and map
				</AppText>
				<Icon name="chevron-forward" size={14} color="accent" />
			</AppPressable>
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
			<RestaurantInfoSheet
				restaurant={restaurant}
				now={now}
				isVisible={isInfoVisible}
				onClose={() => setIsInfoVisible(false)}
			/>
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		header: { paddingHorizontal: spacing.page },
		titleRow: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			marginBottom: spacing.xs,
		},
		title: { flex: 1 },
		infoButton: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.xs,
			minHeight: sizes.touchTarget,
		},
		address: { flex: 1, marginRight: spacing.sm },
		banner: { marginBottom: spacing.sm },
	});
}
