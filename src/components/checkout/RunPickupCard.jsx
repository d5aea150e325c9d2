import { describeRunPickup } from "../../utils/runOrdering";
import DropOffRow from "../run/DropOffRow";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * Who collects an order in a run, and where it is dropped off.
 *
 * @param {object} props
 * @param {import("../../stores/useCartStore").CartRun} props.run
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {boolean} props.isClosed Shows only the restaurant, because the order can't join the run.
 */
export default function RunPickupCard({ run, restaurant, isClosed }) {
	if (isClosed) {
		return (
			<ListCard>
				<ListRow icon="storefront-outline" title={restaurant.name} />
			</ListCard>
		);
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
