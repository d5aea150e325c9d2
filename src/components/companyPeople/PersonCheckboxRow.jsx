import { playSelectionHaptic } from "../../utils/haptics";
import Icon from "../ui/Icon";
import PersonRow from "./PersonRow";

/**
 * Other props go to PersonRow.
 *
 * @param {{isChecked: boolean, onPress: () => void, disabled?: boolean}} props
 */
export default function PersonCheckboxRow({ isChecked, onPress, disabled = false, ...rowProps }) {
	const outlineColor = disabled ? "border" : "controlOutline";

	function handlePress() {
		playSelectionHaptic();
		onPress();
	}

	return (
		<PersonRow
			role="checkbox"
			aria-checked={isChecked}
			disabled={disabled}
			leading={
				<Icon
					name={isChecked ? "checkbox" : "square-outline"}
					size={26}
					color={isChecked ? "accent" : outlineColor}
				/>
			}
			onPress={handlePress}
			{...rowProps}
		/>
	);
}
