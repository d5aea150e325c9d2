import { playSelectionHaptic } from "../../utils/haptics";
import ListRow from "./ListRow";
import SwitchIndicator from "./SwitchIndicator";

/**
 * A ListRow that toggles a setting. The whole row is the control. Other props go to ListRow.
 *
 * @param {object} props
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.disabled]
 */
export default function SwitchRow({ value, onChange, disabled = false, ...rowProps }) {
	function handlePress() {
		playSelectionHaptic();
		onChange(!value);
	}

	return (
		<ListRow
			role="switch"
			aria-checked={value}
			disabled={disabled}
			onPress={handlePress}
			trailing={<SwitchIndicator value={value} disabled={disabled} />}
			{...rowProps}
		/>
	);
}
