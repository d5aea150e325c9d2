import { useCartRunState } from "../../hooks/useCheckout";
import { useConfirmDialog } from "../../hooks/useConfirmDialog";
import { useNow } from "../../hooks/useNow";
import { selectRun, useCartStore } from "../../stores/useCartStore";
import { getOrderingStatus } from "../../utils/runOrdering";
import { formatRunName } from "../../utils/runSummary";
import ConfirmDialog from "../modals/ConfirmDialog";
import Banner from "../ui/Banner";

const TICK_INTERVAL_MS = 1_000;

/** Shows the cart's run and its countdown. Renders nothing unless that run goes to restaurantId. */
export default function RunCartBanner({ restaurantId, style }) {
	const run = useCartStore((cart) => selectRun(cart, restaurantId));

	return run && <CountdownBanner run={run} style={style} />;
}

function CountdownBanner({ run, style }) {
	const detachRun = useCartStore((cart) => cart.detachRun);
	const { openDialog, dialogProps } = useConfirmDialog();
	const state = useCartRunState(run.id);
	const { isOpen, label } = getOrderingStatus({ ...run, state }, useNow(TICK_INTERVAL_MS));

	function confirmDetachment() {
		openDialog({
			title: "Order on your own?",
			message:
				"Your cart stays as it is, but it won't be part of the run. You collect it yourself.",
			confirmLabel: "Order on my own",
			cancelLabel: "Stay in the run",
			onConfirm: detachRun,
		});
	}

	return (
		<>
			<Banner
				tone={isOpen ? "info" : "accent"}
				icon={isOpen ? "people" : "time-outline"}
				message={`${formatRunName(run)} · ${label}`}
				actionLabel="Order alone"
				onAction={isOpen ? confirmDetachment : detachRun}
				style={style}
			/>
			{dialogProps && <ConfirmDialog {...dialogProps} />}
		</>
	);
}
