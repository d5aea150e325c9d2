import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useRewardsQuery } from "../../hooks/useRewards";
import { useGivePointsMutation } from "../../hooks/useRuns";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatPoints } from "../../utils/formatPoints";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playImpactHaptic } from "../../utils/haptics";
import { RUN_POINTS_MESSAGE } from "../../utils/pointsMessages";
import { getRunnerName } from "../../utils/runSummary";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Illustration from "../ui/Illustration";
import QueryBoundary from "../ui/QueryBoundary";
import SegmentedControl from "../ui/SegmentedControl";
import Skeleton from "../ui/Skeleton";
import AccentTint from "./AccentTint";

const AMOUNT_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));
const DEFAULT_AMOUNT = 3;

/** @param {{run: import("../../services/api/schema").RunResponse}} props */
export default function GivePointsCard({ run }) {
	const styles = useThemedStyles(createStyleSheet);
	const rewardsQuery = useRewardsQuery();

	return (
		<Card style={styles.card}>
			<AccentTint />
			<View style={styles.header}>
				<Illustration name="wrapped-gift" />
				<AppText role="heading" variant="heading" style={styles.title}>
					Say thanks to {getRunnerName(run)}
				</AppText>
			</View>
			<QueryBoundary query={rewardsQuery} skeleton={<Skeleton height={140} radius="control" />}>
				{({ pointsBalance }) =>
					pointsBalance > 0 ? (
						<GiftForm runId={run.id} pointsBalance={pointsBalance} />
					) : (
						<AppText color="textSecondary">
							You have no points to give yet. {RUN_POINTS_MESSAGE}
						</AppText>
					)
				}
			</QueryBoundary>
		</Card>
	);
}

function GiftForm({ runId, pointsBalance }) {
	const giftMutation = useGivePointsMutation();
	const [selectedAmount, setSelectedAmount] = useState(DEFAULT_AMOUNT);
	const amount = Math.min(selectedAmount, pointsBalance);

	function givePoints() {
		playImpactHaptic();
		giftMutation.mutate({ runId, amount });
	}

	return (
		<>
			<AppText color="textSecondary">
				Give points for the walk. You have {formatPoints(pointsBalance)}.
			</AppText>
			{pointsBalance > 1 && (
				<SegmentedControl
					label="Points to give"
					options={AMOUNT_OPTIONS.slice(0, pointsBalance)}
					value={amount}
					onChange={setSelectedAmount}
				/>
			)}
			{giftMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(giftMutation.error)} />
			)}
			<Button
				label={`Give ${formatPoints(amount)}`}
				requiresConnection
				isLoading={giftMutation.isPending}
				onPress={givePoints}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md },
		header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
		title: { flex: 1 },
	});
}
