import { useWindowDimensions } from "react-native";

import EmptyStateView from "../ui/EmptyStateView";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

// In a shorter window, SetupChecklist pushes the text of an EmptyStateView off the screen.
const MIN_FULL_LAYOUT_HEIGHT = 700;
const ILLUSTRATION = "bar-chart";
const TITLE = "Nothing spent in this period";
const MESSAGE = "Orders paid with company credit show up here once the restaurant accepts them.";

export default function EmptySpendView() {
	const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;

	if (isCompact) {
		return (
			<ListCard>
				<ListRow leading={<Illustration name={ILLUSTRATION} />} title={TITLE} subtitle={MESSAGE} />
			</ListCard>
		);
	}
	return <EmptyStateView illustration={ILLUSTRATION} title={TITLE} message={MESSAGE} />;
}
