import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { buildRequiredTextRules } from "../../constants/fieldRules";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { EMPTY_OPTION, MAX_NAME_LENGTH, MAX_OPTION_COUNT } from "../../utils/menuItemForm";
import Button from "../ui/Button";
import Card from "../ui/Card";
import FieldLabel from "../ui/FieldLabel";
import FormPriceField from "../ui/FormPriceField";
import FormTextField from "../ui/FormTextField";
import IconButton from "../ui/IconButton";
import SelectionRuleFields from "./SelectionRuleFields";

/** The fields of `modifierGroups[index]`. */
export default function ModifierGroupFields({ control, index, onRemove }) {
	const styles = useThemedStyles(createStyleSheet);
	const groupPath = `modifierGroups.${index}`;
	const optionsPath = `${groupPath}.options`;
	const { fields, append, remove } = useFieldArray({ control, name: optionsPath });

	return (
		<Card role="group" aria-label={`Option group ${index + 1}`} style={styles.card}>
			<FormTextField
				control={control}
				name={`${groupPath}.name`}
				label="Group name"
				placeholder="Such as Size"
				rules={buildRequiredTextRules("Give the group a name")}
				maxLength={MAX_NAME_LENGTH}
				autoComplete="off"
			/>
			<FieldLabel>Options and their extra charge</FieldLabel>
			{fields.map(({ id }, optionIndex) => (
				<View key={id} style={styles.option}>
					<FormTextField
						control={control}
						name={`${optionsPath}.${optionIndex}.name`}
						label={`Option ${optionIndex + 1}`}
						isLabelHidden
						rules={buildRequiredTextRules("Name this option")}
						maxLength={MAX_NAME_LENGTH}
						autoComplete="off"
						style={styles.optionName}
					/>
					<FormPriceField
						control={control}
						name={`${optionsPath}.${optionIndex}.priceCents`}
						label={`Extra charge for option ${optionIndex + 1}`}
						isLabelHidden
						isOptional
						minCents={0}
						style={styles.optionPrice}
					/>
					<IconButton
						icon="close"
						color="textSecondary"
						label={`Remove option ${optionIndex + 1}`}
						disabled={fields.length === 1}
						onPress={() => remove(optionIndex)}
						style={styles.removeButton}
					/>
				</View>
			))}
			<Button
				label="Add an option"
				icon="add"
				variant="secondary"
				size="small"
				disabled={fields.length >= MAX_OPTION_COUNT}
				onPress={() => append(EMPTY_OPTION, { focusName: `${optionsPath}.${fields.length}.name` })}
			/>
			<SelectionRuleFields control={control} groupPath={groupPath} optionCount={fields.length} />
			<Button label="Remove this group" variant="dangerText" size="small" onPress={onRemove} />
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md, paddingBottom: spacing.sm },
		option: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
		optionName: { flex: 4 },
		optionPrice: { flex: 3 },
		removeButton: { marginTop: spacing.xs, marginHorizontal: -spacing.sm },
	});
}
