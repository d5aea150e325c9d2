import { useNow } from "../../hooks/useNow";
import { STATUS_UPDATE_INTERVAL_MS } from "../../utils/orderStatus";
import { getOwnOrderFailure, getRunStatus, toCombinedOrder } from "../../utils/runStatus";
import {
	formatRunCaption,
	isRunFinished,
	isUserCollector,
	isUserInvolved,
} from "../../utils/runSummary";
import OrderTimeline from "../order/OrderTimeline";
import PushPermissionCard from "../order/PushPermissionCard";
import StatusHeadline from "../order/StatusHeadline";
import RestaurantCoverCard from "../restaurant/RestaurantCoverCard";
import Banner from "../ui/Banner";
import Screen from "../ui/Screen";
import StatusGlow from "../ui/StatusGlow";
import DetachedOrderSection from "./DetachedOrderSection";
import DropOffCard from "./DropOffCard";
import OwnRunOrder from "./OwnRunOrder";
import ParticipantList from "./ParticipantList";
import RunFallbackButton from "./RunFallbackButton";
import RunPickupSection from "./RunPickupSection";
import RunPointsSection from "./RunPointsSection";

/**
 * RunDetail once the run is sent or cancelled.
 *
 * @param {{run: import("../../services/api/schema").RunResponse, title: string}} props
 */
export default function ClosedRunView({ run, title }) {
	const now = useNow(STATUS_UPDATE_INTERVAL_MS);
	const { myOrder, restaurant } = run;
	const status = getRunStatus(run, now);
	const ownOrderFailure = getOwnOrderFailure(run, now);
	const isInvolved = run.state !== "cancelled" && isUserInvolved(run);
	const isCollecting = isUserCollector(run) && !isRunFinished(run);
	const hasPointsSection = isInvolved && run.state === "collected";
	const hasDetachedOrder = myOrder?.runId === null;

	return (
		<Screen
			title={title}
			background={<StatusGlow tone={status.tone} />}
			footer={!isInvolved && !hasDetachedOrder && <RunFallbackButton run={run} />}
		>
			<StatusHeadline headline={status.headline} message={status.message} />
			{isInvolved && <OrderTimeline order={toCombinedOrder(run)} tone={status.tone} />}
			{run.isRunner && ownOrderFailure && (
				<Banner tone="danger" message={`Your own order is off. ${ownOrderFailure.message}`} />
			)}
			{isCollecting && <RunPickupSection run={run} />}
			{!isCollecting && !hasPointsSection && (
				<RestaurantCoverCard
					restaurant={restaurant}
					title={restaurant.name}
					subtitle={formatRunCaption(run, now)}
				/>
			)}
			{isInvolved && <DropOffCard run={run} />}
			{hasPointsSection && <RunPointsSection run={run} />}
			{isInvolved && run.state === "sent" && <PushPermissionCard />}
			{hasDetachedOrder ? (
				<DetachedOrderSection order={myOrder} now={now} />
			) : (
				<>
					{!isCollecting && <ParticipantList run={run} />}
					{myOrder && <OwnRunOrder order={myOrder} />}
				</>
			)}
		</Screen>
	);
}
