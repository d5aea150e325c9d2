import { playSelectionHaptic } from "../../utils/haptics";
import SelectionIndicator from "../ui/SelectionIndicator";
import PersonRow from "./PersonRow";

/**
 * Other props go to PersonRow.
 *
 * @param {{isChecked: boolean, onPress: () => void, disabled?: boolean}} props
 */
export default function PersonCheckboxRow({ isChecked, onPress, disabled = false, ...rowProps }) {
	function handlePress() {
		playSelectionHaptic();
		onPress();
	}

	return (
		<PersonRow
			role="checkbox"
			aria-checked={isChecked}
			disabled={disabled}
			leading={<SelectionIndicator variant="checkbox" isSelected={isChecked} disabled={disabled} />}
			onPress={handlePress}
			{...rowProps}
		/>
	);
}
