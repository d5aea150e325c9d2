import { useHasPassed } from "../../hooks/useHasPassed";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRunClosing } from "../../hooks/useRunClosing";
import { useShareRun } from "../../hooks/useShareRun";
import { hasColleagueOrder, listColleagues } from "../../utils/runParticipants";
import { isUserInvolved } from "../../utils/runSummary";
import ConfirmDialog from "../modals/ConfirmDialog";
import PushPermissionCard from "../order/PushPermissionCard";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import DropOffCard from "./DropOffCard";
import EmptyRunCard from "./EmptyRunCard";
import OwnRunOrder from "./OwnRunOrder";
import ParticipantList from "./ParticipantList";
import RunCountdownCard from "./RunCountdownCard";
import RunOrderButtons from "./RunOrderButtons";
import RunPickupSection from "./RunPickupSection";

/**
 * RunDetail while the run is open.
 *
 * @param {{run: import("../../services/api/schema").RunResponse, title: string}} props
 */
export default function OpenRunView({ run, title }) {
	const hasCutoffPassed = useHasPassed(run.cutoffAt);
	const isOffline = useIsOffline();
	const closing = useRunClosing(run);
	const shareRun = useShareRun(run);
	const canClose = run.isRunner && !hasCutoffPassed;
	const canOrder = !run.hasOrdered && !hasCutoffPassed;
	const hasOrdersToSend = run.isRunner && hasColleagueOrder(run);
	// The server sends the run at its cutoff, and an offline runner still has to collect it.
	const isPresumedSent = hasOrdersToSend && isOffline && hasCutoffPassed;

	const sendButton = canClose && (
		<Button
			label="Send order"
			variant={hasOrdersToSend ? "primary" : "secondary"}
			requiresConnection
			isLoading={closing.isSending}
			disabled={closing.isCancelling}
			onPress={closing.requestSend}
		/>
	);
	const orderButtons = canOrder && (
		<RunOrderButtons run={run} variant={hasOrdersToSend ? "secondary" : "primary"} />
	);

	return (
		<Screen
			title={title}
			headerAction={
				!hasCutoffPassed && <IconButton icon="share-outline" label="Share run" onPress={shareRun} />
			}
			offlineMessage="You're offline. The cutoff still applies."
			footer={run.isRunner ? sendButton : orderButtons}
		>
			<RunCountdownCard run={run} hasCutoffPassed={hasCutoffPassed} />
			{run.isRunner && orderButtons}
			{isPresumedSent ? <RunPickupSection run={run} /> : <ParticipantList run={run} />}
			{listColleagues(run).length === 0 && !hasCutoffPassed && (
				<EmptyRunCard run={run} onShare={shareRun} />
			)}
			<DropOffCard run={run} />
			{isUserInvolved(run) && <PushPermissionCard />}
			{canClose && (
				<Button
					label="Cancel run"
					variant="dangerText"
					requiresConnection
					isLoading={closing.isCancelling}
					disabled={closing.isSending}
					onPress={closing.requestCancellation}
				/>
			)}
			{run.myOrder?.isActive && <OwnRunOrder order={run.myOrder} />}
			{closing.dialogProps && <ConfirmDialog {...closing.dialogProps} />}
		</Screen>
	);
}
