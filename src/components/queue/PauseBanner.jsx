import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useHasPassed } from "../../hooks/useHasPassed";
import { useResumeOrdersMutation } from "../../hooks/useOrderPause";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { merchantRestaurantKeys } from "../../services/queryKeys";
import { showErrorToast } from "../../services/showErrorToast";
import { formatPauseMessage } from "../../utils/merchantStatus";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";

/**
 * Renders nothing after restaurant.pausedUntil, which must be set.
 *
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props
 */
export default function PauseBanner({ restaurant }) {
	const styles = useThemedStyles(createStyleSheet);
	const queryClient = useQueryClient();
	const resumeMutation = useResumeOrdersMutation(restaurant.id);
	const hasExpired = useHasPassed(restaurant.pausedUntil);
	const isStatusStale = hasExpired && restaurant.unavailableReason === "paused";

	// No event is sent when a pause expires.
	useEffect(() => {
		if (isStatusStale) {
			queryClient.invalidateQueries({ queryKey: merchantRestaurantKeys.all });
		}
	}, [isStatusStale, queryClient]);

	if (hasExpired) {
		return null;
	}
	return (
		<View style={styles.banner}>
			<Icon name="pause-circle" size={22} color="accent" />
			<AppText variant="bodyStrong" style={styles.message}>
				{formatPauseMessage(restaurant)}
			</AppText>
			<Button
				label="Resume"
				size="small"
				isLoading={resumeMutation.isPending}
				requiresConnection
				onPress={() => resumeMutation.mutate(undefined, { onError: showResumeError })}
			/>
		</View>
	);
}

function showResumeError(error) {
	showErrorToast("Couldn't resume orders", error);
}

function createStyleSheet({ radii, spacing, tones }) {
	return StyleSheet.create({
		banner: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			padding: spacing.sm,
			paddingLeft: spacing.md,
			borderRadius: radii.card,
			backgroundColor: tones.accent.tint,
		},
		message: { flex: 1, color: tones.accent.text },
	});
}
