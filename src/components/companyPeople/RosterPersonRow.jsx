import { memo } from "react";

import { getExclusionLabel } from "../../utils/rosters";
import Badge from "../ui/Badge";
import PersonCheckboxRow from "./PersonCheckboxRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").RosterPerson} props.person
 * @param {boolean} props.isSelected
 * @param {(email: string) => void} props.onToggle
 */
function RosterPersonRow({ person, isSelected, onToggle }) {
	const { name, email, membership } = person;
	const exclusionLabel = getExclusionLabel(person);

	return (
		<PersonCheckboxRow
			title={name || email}
			subtitle={name ? email : undefined}
			badge={exclusionLabel && <Badge label={exclusionLabel} />}
			isChecked={isSelected}
			disabled={membership === "member"}
			onPress={() => onToggle(email)}
		/>
	);
}

// A long roster keeps hundreds of rows mounted, and a toggle changes only one of them.
export default memo(RosterPersonRow);
