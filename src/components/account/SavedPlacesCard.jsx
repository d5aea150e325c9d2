import { PLACE_KINDS } from "../../constants/placeKinds";
import PlaceRow from "../places/PlaceRow";
import ListCard from "../ui/ListCard";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").SavedPlaceResponse[]} props.savedPlaces
 * @param {(kind: string) => void} props.onEdit
 */
export default function SavedPlacesCard({ savedPlaces, onEdit }) {
	return (
		<ListCard>
			{PLACE_KINDS.map(({ kind }) => (
				<PlaceRow
					key={kind}
					kind={kind}
					address={savedPlaces.find((place) => place.kind === kind)?.address}
					onPress={() => onEdit(kind)}
				/>
			))}
		</ListCard>
	);
}
