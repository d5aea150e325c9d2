import { useNavigation } from "@react-navigation/native";

import { useNow } from "../../hooks/useNow";
import { useCartStore } from "../../stores/useCartStore";
import { STATUS_UPDATE_INTERVAL_MS } from "../../utils/orderStatus";
import { getOwnOrderFailure, getRunStatus, toCombinedOrder } from "../../utils/runStatus";
import { isRunFinished, isUserCollector, isUserInvolved } from "../../utils/runSummary";
import OrderTimeline from "../order/OrderTimeline";
import StatusGlow from "../order/StatusGlow";
import StatusHeadline from "../order/StatusHeadline";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import DetachedOrderSection from "./DetachedOrderSection";
import DropOffCard from "./DropOffCard";
import OwnRunOrder from "./OwnRunOrder";
import ParticipantList from "./ParticipantList";
import RunPickupSection from "./RunPickupSection";
import RunPointsSection from "./RunPointsSection";

/**
 * RunDetail once the run is sent or cancelled.
 *
 * @param {{run: import("../../services/api/schema").RunResponse, title: string}} props
 */
export default function ClosedRunView({ run, title }) {
	const navigation = useNavigation();
	const now = useNow(STATUS_UPDATE_INTERVAL_MS);
	const { myOrder, isRunner, restaurantId } = run;
	const status = getRunStatus(run, now);
	const ownOrderFailure = getOwnOrderFailure(run, now);
	const isInvolved = run.state !== "cancelled" && isUserInvolved(run);
	const hasDetachedOrder = myOrder?.runId === null;

	function openMenuWithoutRun() {
		const cart = useCartStore.getState();
		if (cart.run?.id === run.id) {
			cart.detachRun();
		}
		navigation.navigate("Restaurant", { restaurantId });
	}

	const orderAloneButton = !isInvolved && !hasDetachedOrder && (
		<Button label="Order on my own" onPress={openMenuWithoutRun} />
	);

	return (
		<Screen title={title} background={<StatusGlow tone={status.tone} />} footer={orderAloneButton}>
			<StatusHeadline headline={status.headline} message={status.message} />
			{isInvolved && <OrderTimeline order={toCombinedOrder(run)} tone={status.tone} />}
			{isRunner && ownOrderFailure && (
				<Banner tone="danger" message={`Your own order is off. ${ownOrderFailure.message}`} />
			)}
			{run.state === "collected" && <RunPointsSection run={run} />}
			{isUserCollector(run) && !isRunFinished(run) ? (
				<RunPickupSection run={run} />
			) : (
				<>
					{isInvolved && <DropOffCard run={run} />}
					{hasDetachedOrder ? (
						<DetachedOrderSection order={myOrder} now={now} />
					) : (
						<ParticipantList run={run} />
					)}
				</>
			)}
			{myOrder && !hasDetachedOrder && <OwnRunOrder order={myOrder} />}
		</Screen>
	);
}
