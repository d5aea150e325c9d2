import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useIsQueueDisconnected } from "../../hooks/useIsQueueDisconnected";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Icon from "../ui/Icon";
import OfflineBanner from "../ui/OfflineBanner";

const DISCONNECTED_TITLE = "Connection lost";

/**
 * Shows a banner for a brief connection failure, and a full-width alert for a lasting one.
 *
 * @param {{queueQuery: import("@tanstack/react-query").UseQueryResult}} props
 */
export default function QueueConnectionStatus({ queueQuery }) {
	const styles = useThemedStyles(createStyleSheet);
	const isOffline = useIsOffline();
	const isDisconnected = useIsQueueDisconnected(queueQuery);
	useAnnouncement(isDisconnected ? DISCONNECTED_TITLE : null);

	if (isDisconnected) {
		return (
			<View accessible role="alert" style={styles.alert}>
				<View style={styles.titleRow}>
					<Icon name="cloud-offline" size={24} color="background" />
					<AppText variant="heading" color="background" style={styles.title}>
						{DISCONNECTED_TITLE}
					</AppText>
				</View>
				<AppText variant="bodyStrong" color="background">
					{"New orders can't reach you.\nCheck your Wi-Fi or mobile data."}
				</AppText>
			</View>
		);
	}
	if (queueQuery.isRefetchError && !isOffline) {
		return (
			<Banner
				tone="accent"
				icon="cloud-offline"
				message="We can't check for new orders right now."
				actionLabel="Try again"
				onAction={queueQuery.refetch}
				style={styles.banner}
			/>
		);
	}
	return <OfflineBanner style={styles.banner} />;
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		alert: {
			gap: spacing.xs,
			marginVertical: spacing.xs,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.md,
			backgroundColor: colors.danger,
		},
		titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		title: { flex: 1 },
		banner: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
	});
}
