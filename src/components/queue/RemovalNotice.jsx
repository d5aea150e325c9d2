import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { dismissRemovedOrders, useRemovedOrderStore } from "../../stores/useRemovedOrderStore";
import { buildRemovalNotice } from "../../utils/queueRemovals";
import AppText from "../ui/AppText";
import Button from "../ui/Button";

/** Names the latest order that must not be made, and the cause, until staff dismiss it. */
export default function RemovalNotice() {
	const styles = useThemedStyles(createStyleSheet);
	const removedOrders = useRemovedOrderStore((state) => state.removedOrders);
	const notice = removedOrders.length > 0 ? buildRemovalNotice(removedOrders) : null;
	useAnnouncement(notice?.title);

	if (!notice) {
		return null;
	}
	return (
		<View style={styles.notice}>
			<View accessible role="alert" style={styles.texts}>
				<AppText variant="bodyStrong" color="danger" numberOfLines={4}>
					{notice.title}
				</AppText>
				<AppText variant="caption">{notice.message}</AppText>
			</View>
			<Button
				label="Got it"
				variant="secondary"
				size="small"
				onPress={() => dismissRemovedOrders(notice.orders)}
			/>
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing, tones }) {
	return StyleSheet.create({
		notice: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			padding: spacing.sm,
			paddingLeft: spacing.lg,
			borderWidth: 1,
			borderColor: colors.danger,
			borderRadius: radii.card,
			backgroundColor: tones.danger.tint,
		},
		texts: { flex: 1 },
	});
}
