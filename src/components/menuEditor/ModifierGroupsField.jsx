import { useState } from "react";
import { useFieldArray } from "react-hook-form";

import { EMPTY_GROUP, MAX_GROUP_COUNT } from "../../utils/menuItemForm";
import Banner from "../ui/Banner";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import CopyGroupSheet from "./CopyGroupSheet";
import ExpandableModifierGroup from "./ExpandableModifierGroup";

/**
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.otherItems The items whose
 *   groups can be copied.
 */
export default function ModifierGroupsField({ control, otherItems }) {
	const { fields, append, remove } = useFieldArray({ control, name: "modifierGroups" });
	const [isCopying, setIsCopying] = useState(false);
	const canCopy = otherItems.some(({ modifierGroups }) => modifierGroups.length > 0);

	return (
		<>
			{fields.map((group, index) => (
				<ExpandableModifierGroup
					key={group.id}
					group={group}
					control={control}
					index={index}
					onRemove={() => remove(index)}
				/>
			))}
			{fields.length < MAX_GROUP_COUNT ? (
				<ListCard>
					<ListRow
						icon="add-circle-outline"
						title="Add a group of options"
						subtitle="Such as sizes, sauces or extras"
						onPress={() =>
							append(EMPTY_GROUP, { focusName: `modifierGroups.${fields.length}.name` })
						}
					/>
					{canCopy && (
						<ListRow
							icon="copy-outline"
							title="Copy from another dish"
							onPress={() => setIsCopying(true)}
						/>
					)}
				</ListCard>
			) : (
				<Banner message={`A dish can have up to ${MAX_GROUP_COUNT} groups of options.`} />
			)}
			{isCopying && (
				<CopyGroupSheet
					menuItems={otherItems}
					onSelect={(group) => append(group, { shouldFocus: false })}
					onHidden={() => setIsCopying(false)}
				/>
			)}
		</>
	);
}
