import { useNavigation } from "@react-navigation/native";

import { useNow } from "../../hooks/useNow";
import { formatJoinedCount, formatRunCaption } from "../../utils/runSummary";
import { MINUTE_MS } from "../../utils/time";
import RestaurantThumbnail from "../restaurant/RestaurantThumbnail";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * A collected or cancelled run. A press opens RunDetail.
 *
 * @param {{run: import("../../services/api/schema").RunSummary}} props
 */
export default function PastRunCard({ run }) {
	const navigation = useNavigation();
	const caption = formatRunCaption(run, useNow(MINUTE_MS));
	const outcome = run.state === "cancelled" ? "Cancelled" : formatJoinedCount(run);

	return (
		<ListCard>
			<ListRow
				leading={<RestaurantThumbnail restaurant={run.restaurant} />}
				title={run.restaurant.name}
				subtitle={`${caption} · ${outcome}`}
				onPress={() => navigation.navigate("RunDetail", { runId: run.id })}
			/>
		</ListCard>
	);
}
