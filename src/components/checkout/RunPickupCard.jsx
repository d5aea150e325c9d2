import { useCartRunState } from "../../hooks/useCheckout";
import { describeRunPickup } from "../../utils/runOrdering";
import DropOffRow from "../run/DropOffRow";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * Who collects an order in a run, and where it is dropped off. Renders nothing once it closes.
 *
 * @param {object} props
 * @param {import("../../stores/useCartStore").CartRun} props.run
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 */
export default function RunPickupCard({ run, restaurant }) {
	const state = useCartRunState(run.id);

	if (state !== "open") {
		return null;
	}
	return (
		<ListCard>
			<ListRow accessible icon="walk" {...describeRunPickup(run, restaurant)} />
			{run.dropOffNote ? <DropOffRow note={run.dropOffNote} /> : null}
			{run.isRunner && (
				<ListRow
					accessible
					icon="information-circle-outline"
					title="If nobody else orders"
					subtitle="Your order goes ahead on its own, with no points."
				/>
			)}
		</ListCard>
	);
}
