import { useState } from "react";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { formatGroupOptions } from "../../utils/menuItemForm";
import { formatSelectionRule } from "../../utils/modifiers";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import ModifierGroupFields from "./ModifierGroupFields";

/**
 * Summarizes a saved or copied `group` until it is pressed. It never collapses again, because only
 * mounted fields are validated. Other props go to ModifierGroupFields.
 */
export default function ExpandableModifierGroup({ group, ...fieldsProps }) {
	const formatPrice = useFormatPrice();
	const [isExpanded, setIsExpanded] = useState(group.name === "");

	if (isExpanded) {
		return <ModifierGroupFields {...fieldsProps} />;
	}
	return (
		<ListCard>
			<ListRow
				title={`${group.name} · ${formatSelectionRule(group)}`}
				subtitle={formatGroupOptions(group, formatPrice)}
				trailing={<Icon name="create-outline" color="accent" />}
				aria-expanded={false}
				onPress={() => setIsExpanded(true)}
			/>
		</ListCard>
	);
}
