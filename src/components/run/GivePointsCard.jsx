import { useState } from "react";
import { StyleSheet } from "react-native";

import { useRewardsQuery } from "../../hooks/useRewards";
import { useGivePointsMutation } from "../../hooks/useRuns";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatCount } from "../../utils/formatCount";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playImpactHaptic } from "../../utils/haptics";
import { RUN_POINTS_MESSAGE } from "../../utils/pointsMessages";
import { getRunnerName } from "../../utils/runSummary";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import QueryBoundary from "../ui/QueryBoundary";
import Skeleton from "../ui/Skeleton";
import AccentTint from "./AccentTint";
import GiftAmountPicker from "./GiftAmountPicker";

const DEFAULT_AMOUNT = 3;

/** @param {{run: import("../../services/api/schema").RunResponse}} props */
export default function GivePointsCard({ run }) {
	const styles = useThemedStyles(createStyleSheet);
	const rewardsQuery = useRewardsQuery();

	return (
		<Card style={styles.card}>
			<AccentTint />
			<AppText role="heading" variant="heading" align="center">
				Give points to {getRunnerName(run)}
			</AppText>
			<QueryBoundary query={rewardsQuery} skeleton={<Skeleton height={140} radius="control" />}>
				{({ pointsBalance }) =>
					pointsBalance > 0 ? (
						<GiftForm runId={run.id} pointsBalance={pointsBalance} />
					) : (
						<AppText variant="caption" color="textSecondary" align="center">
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
			<AppText variant="caption" color="textSecondary" align="center">
				Say thanks from your {formatCount(pointsBalance, "point")}.
			</AppText>
			<GiftAmountPicker value={amount} max={pointsBalance} onChange={setSelectedAmount} />
			{giftMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(giftMutation.error)} />
			)}
			<Button
				label={`Give ${formatCount(amount, "point")}`}
				requiresConnection
				isLoading={giftMutation.isPending}
				onPress={givePoints}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm },
	});
}
