import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { toggleValue } from "../../utils/toggleValue";
import Chip from "./Chip";
import FieldError from "./FieldError";
import FieldLabel from "./FieldLabel";

/**
 * @param {object} props
 * @param {string} props.label
 * @param {{id: string | number, label: string, icon?: string}[]} props.options
 * @param {(string | number)[]} props.selectedIds In order of selection.
 * @param {(selectedIds: (string | number)[]) => void} props.onChange
 * @param {number} [props.maxCount]
 * @param {string} [props.errorMessage]
 */
export default function ChipMultiSelect({
	label,
	options,
	selectedIds,
	onChange,
	maxCount = Infinity,
	errorMessage,
}) {
	const styles = useThemedStyles(createStyleSheet);

	function renderChip(option) {
		const isSelected = selectedIds.includes(option.id);
		return (
			<Chip
				key={option.id}
				label={option.label}
				icon={option.icon}
				isSelected={isSelected}
				disabled={!isSelected && selectedIds.length >= maxCount}
				onPress={() => onChange(toggleValue(selectedIds, option.id))}
			/>
		);
	}

	return (
		<View style={styles.field}>
			<FieldLabel>{label}</FieldLabel>
			<FieldError message={errorMessage} />
			<View role="group" aria-label={label} style={styles.chips}>
				{options.map(renderChip)}
			</View>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		field: { gap: spacing.sm },
		chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
	});
}
