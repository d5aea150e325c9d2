import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getRedemptionErrorMessage } from "../../utils/pointsMessages";
import { formatRewardValue } from "../../utils/stampCards";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Illustration from "../ui/Illustration";
import RewardCelebration from "./RewardCelebration";

/**
 * Confirms a redemption at restaurant, and then shows its result.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantSummary} props.restaurant
 * @param {number} props.pointsPerReward
 * @param {import("@tanstack/react-query").UseMutationResult} props.mutation
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function RedemptionSheet({
	restaurant,
	pointsPerReward,
	mutation,
	isVisible,
	onClose,
}) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const shouldOpenMenuRef = useRef(false);
	const { isSuccess } = mutation;

	function handleClose() {
		if (!mutation.isPending) {
			onClose();
		}
	}

	function handleOrderPress() {
		shouldOpenMenuRef.current = true;
		onClose();
	}

	function handleHidden() {
		if (shouldOpenMenuRef.current) {
			navigation.replace("Restaurant", { restaurantId: restaurant.id });
		} else if (isSuccess) {
			navigation.popTo("CustomerTabs", { screen: "Rewards" });
		}
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title={isSuccess ? "It's yours!" : `Redeem ${pointsPerReward} points?`}
			onClose={handleClose}
			onHidden={handleHidden}
			footer={
				isSuccess ? (
					<>
						<Button label="Order now" onPress={handleOrderPress} />
						<Button label="Save it for later" variant="secondary" onPress={onClose} />
					</>
				) : (
					<>
						{mutation.isError && (
							<Banner tone="danger" message={getRedemptionErrorMessage(mutation.error)} />
						)}
						<Button
							label="Get this reward"
							trailingLabel={`${pointsPerReward} points`}
							isLoading={mutation.isPending}
							requiresConnection
							onPress={() => mutation.mutate(restaurant.id)}
						/>
					</>
				)
			}
		>
			<View style={styles.content}>
				<Illustration name={isSuccess ? "party-popper" : "wrapped-gift"} size={88} />
				<AppText variant="title" align="center">
					{formatRewardValue(restaurant, formatPrice)}
				</AppText>
				<AppText variant="bodyStrong" align="center">
					at {restaurant.name}
				</AppText>
				<AppText color="textSecondary" align="center">
					{isSuccess
						? "Your reward is waiting at checkout."
						: "Use it on one order there. You can't turn it back into points."}
				</AppText>
				{isSuccess && <RewardCelebration announcement="Points redeemed. You have a new reward." />}
			</View>
		</BottomSheet>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		content: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
	});
}
