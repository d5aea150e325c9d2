import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { countRedeemableRewards, describePointsProgress } from "../../utils/pointsMessages";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import Illustration from "../ui/Illustration";
import NotchedDivider from "../ui/NotchedDivider";

/**
 * The points balance and its progress toward a reward.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RewardsResponse} props.rewards
 * @param {() => void} props.onOpenRedemptions
 */
export default function PointsCard({ rewards, onOpenRedemptions }) {
	const { pointsBalance, pointsPerReward } = rewards;
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const canRedeem = countRedeemableRewards(rewards) > 0;

	return (
		<Gradient colors={gradients.hero} style={styles.card}>
			<View accessible style={styles.summary}>
				<View style={styles.row}>
					<View style={styles.fill}>
						<AppText variant="overline" color="onPrimary">
							Your points
						</AppText>
						<AppText variant="display" color="onPrimary" style={styles.balance}>
							{pointsBalance}
						</AppText>
					</View>
					<Illustration name="running-shoe" size={80} />
				</View>
				<ProgressBar percent={Math.min(100, (100 * pointsBalance) / pointsPerReward)} />
				<AppText variant="bodyStrong" color="onPrimary">
					{describePointsProgress(rewards)}
				</AppText>
			</View>
			<NotchedDivider color="onPrimary" />
			<AppPressable onPress={onOpenRedemptions} style={[styles.row, styles.link]}>
				<Icon name="gift" size={18} color="onPrimary" />
				<AppText variant="bodyStrong" color="onPrimary" style={styles.fill}>
					{canRedeem ? `Redeem ${pointsPerReward} points` : "See what points buy"}
				</AppText>
				<Icon name="arrow-forward-circle" size={28} color="onPrimary" />
			</AppPressable>
		</Gradient>
	);
}

function ProgressBar({ percent }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={styles.progressBar}>
			<View style={[StyleSheet.absoluteFill, styles.progressTrack]} />
			<View style={[styles.progressFill, { width: `${percent}%` }]} />
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing }) {
	return StyleSheet.create({
		card: { borderRadius: radii.hero, overflow: "hidden" },
		summary: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.xs },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		fill: { flex: 1 },
		balance: { fontSize: 52, lineHeight: 60 },
		progressBar: { marginVertical: spacing.sm, borderRadius: radii.pill, overflow: "hidden" },
		progressTrack: { backgroundColor: colors.onPrimary, opacity: 0.16 },
		progressFill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
		link: {
			minHeight: sizes.touchTarget,
			paddingHorizontal: spacing.xl,
			paddingBottom: spacing.md,
		},
	});
}
