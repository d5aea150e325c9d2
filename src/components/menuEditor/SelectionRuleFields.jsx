import { useController } from "react-hook-form";
import { View } from "react-native";

import { clampSelectionRule } from "../../utils/menuItemForm";
import Divider from "../ui/Divider";
import ListRow from "../ui/ListRow";
import Stepper from "../ui/Stepper";
import SwitchRow from "../ui/SwitchRow";

/** The `required`, `min` and `max` fields of the modifier group at `groupPath`. */
export default function SelectionRuleFields({ control, groupPath, optionCount }) {
	const { field: requiredField } = useController({ control, name: `${groupPath}.required` });
	const { field: minField } = useController({ control, name: `${groupPath}.min` });
	const { field: maxField } = useController({ control, name: `${groupPath}.max` });
	const rule = clampSelectionRule(
		{ required: requiredField.value, min: minField.value, max: maxField.value },
		optionCount,
	);

	function setRequired(isRequired) {
		requiredField.onChange(isRequired);
		minField.onChange(isRequired ? 1 : 0);
	}

	return (
		<View>
			<SwitchRow
				title="Required"
				subtitle={rule.required ? "Customers have to choose" : "Customers can skip this"}
				value={rule.required}
				onChange={setRequired}
			/>
			{optionCount > 1 && (
				<ListRow
					title="Choose at most"
					trailing={
						<Stepper
							label="most choices"
							value={rule.max}
							max={optionCount}
							onChange={maxField.onChange}
						/>
					}
				/>
			)}
			{rule.min > 0 && rule.max > 1 && (
				<ListRow
					title="Choose at least"
					trailing={
						<Stepper
							label="fewest choices"
							value={rule.min}
							max={rule.max}
							onChange={minField.onChange}
						/>
					}
				/>
			)}
			<Divider />
		</View>
	);
}
