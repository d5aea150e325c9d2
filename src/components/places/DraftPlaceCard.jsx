import { isApproximate } from "../../utils/geocodeResults";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import PlaceCard from "./PlaceCard";

/**
 * A chosen address before it is saved, with a notice if its position is approximate.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").GeocodeResult & {kind: string}} props.draft
 * @param {() => void} props.onDiscard
 */
export default function DraftPlaceCard({ draft, onDiscard }) {
	return (
		<>
			<PlaceCard
				place={draft}
				action={<Button label="Change" variant="text" size="small" onPress={onDiscard} />}
			/>
			{isApproximate(draft) && (
				<Banner
					message={`We could only match the ${draft.precision}, so distances will be approximate.`}
				/>
			)}
		</>
	);
}
