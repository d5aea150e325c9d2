import { StyleSheet, View } from "react-native";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getSoldOutLabel } from "../../utils/menuItemLabels";
import {
	formatSelectionRule,
	isRadioGroup,
	isSelectionValid,
	listChosenOptions,
	toggleOption,
} from "../../utils/modifiers";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import OptionRow from "../ui/OptionRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").ModifierGroup} props.group
 * @param {string[]} props.optionIds The selection across all groups.
 * @param {(optionIds: string[]) => void} props.onChange
 */
export default function ModifierGroupCard({ group, optionIds, onChange }) {
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();
	const chosenOptions = listChosenOptions(group, optionIds);
	const isRadio = isRadioGroup(group);
	// With a max of 1, a press replaces the selection, so the other options stay enabled.
	const isAtMax = group.max > 1 && chosenOptions.length >= group.max;

	function getTrailingLabel(option) {
		if (!option.available) {
			return getSoldOutLabel(option);
		}
		return option.priceCents > 0 ? `+${formatPrice(option.priceCents)}` : undefined;
	}

	return (
		<Card role={isRadio ? "radiogroup" : "group"} aria-label={group.name} style={styles.card}>
			<View style={styles.header}>
				<AppText role="heading" variant="bodyStrong" style={styles.title}>
					{group.name}
					<AppText variant="captionStrong" color="textSecondary">
						{` · ${formatSelectionRule(group)}`}
					</AppText>
				</AppText>
				<RequirementBadge
					isRequired={group.required}
					isValid={isSelectionValid(group, optionIds)}
				/>
			</View>
			{group.options.map((option) => {
				const isSelected = chosenOptions.includes(option);
				return (
					<OptionRow
						key={option.id}
						role={isRadio ? "radio" : "checkbox"}
						label={option.name}
						trailingLabel={getTrailingLabel(option)}
						isSelected={isSelected}
						disabled={!option.available || (isAtMax && !isSelected)}
						onPress={() => onChange(toggleOption(group, optionIds, option.id))}
					/>
				);
			})}
		</Card>
	);
}

function RequirementBadge({ isRequired, isValid }) {
	if (!isRequired) {
		return <Badge label="Optional" />;
	}
	return isValid ? (
		<Badge label="Required" tone="success" icon="checkmark" />
	) : (
		<Badge label="Required" tone="accent" />
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { paddingBottom: spacing.sm },
		header: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			marginBottom: spacing.xs,
		},
		title: { flex: 1 },
	});
}
