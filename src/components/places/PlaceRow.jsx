import { getPlaceKind } from "../../constants/placeKinds";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Thumbnail from "../ui/Thumbnail";

/**
 * A place's kind and address, or an invitation to add it.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").PlaceKind} props.kind
 * @param {string} [props.address]
 * @param {() => void} props.onPress
 */
export default function PlaceRow({ kind, address, onPress }) {
	const { label, illustration } = getPlaceKind(kind);

	return (
		<ListRow
			leading={<Thumbnail name={label} illustration={illustration} size={44} />}
			title={address ? label : `Add ${label.toLowerCase()} address`}
			subtitle={address}
			trailing={address ? undefined : <Icon name="add-circle" size={24} color="accent" />}
			onPress={onPress}
		/>
	);
}
