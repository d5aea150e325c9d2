import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { describePointsProgress } from "../../utils/pointsMessages";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Illustration from "../ui/Illustration";

/** @param {{rewards: import("../../services/api/schema").RewardsResponse}} props */
export default function PointsCard({ rewards }) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const progressPercent = Math.min(100, (100 * rewards.pointsBalance) / rewards.pointsPerReward);

	return (
		<Gradient accessible colors={gradients.hero} style={styles.card}>
			<View style={styles.row}>
				<View style={styles.texts}>
					<AppText variant="overline" color="onPrimary">
						Your points
					</AppText>
					<AppText variant="display" color="onPrimary" style={styles.balance}>
						{rewards.pointsBalance}
					</AppText>
					<AppText variant="bodyStrong" color="onPrimary">
						{describePointsProgress(rewards)}
					</AppText>
				</View>
				<Illustration name="running-shoe" size={92} />
			</View>
			<View style={styles.progressBar}>
				<View style={[StyleSheet.absoluteFill, styles.progressTrack]} />
				<View style={[styles.progressFill, { width: `${progressPercent}%` }]} />
			</View>
		</Gradient>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.hero },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		texts: { flex: 1 },
		balance: { fontSize: 52, lineHeight: 60 },
		progressBar: { borderRadius: radii.pill, overflow: "hidden" },
		progressTrack: { backgroundColor: colors.onPrimary, opacity: 0.16 },
		progressFill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
	});
}
