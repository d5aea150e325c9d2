import { memo } from "react";

import { getExclusionLabel } from "../../utils/rosters";
import OptionRow from "../ui/OptionRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RosterPerson} props.person
 * @param {boolean} props.isSelected
 * @param {(email: string) => void} props.onToggle
 */
function RosterPersonRow({ person, isSelected, onToggle }) {
	const { name, email, membership } = person;

	return (
		<OptionRow
			role="checkbox"
			label={name || email}
			description={name ? email : undefined}
			trailingLabel={getExclusionLabel(person)}
			isSelected={isSelected}
			disabled={membership === "member"}
			onPress={() => onToggle(email)}
		/>
	);
}

// A long roster keeps hundreds of rows mounted, and a toggle changes only one of them.
export default memo(RosterPersonRow);
