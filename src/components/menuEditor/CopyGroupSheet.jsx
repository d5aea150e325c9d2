import { useState } from "react";

import { useFormatPrice } from "../../hooks/useFormatPrice";
import { foldText } from "../../utils/foldText";
import { formatDishCount } from "../../utils/formatCount";
import { formatGroupOptions, listGroupTemplates } from "../../utils/menuItemForm";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SearchField from "../ui/SearchField";

// A sheet's content is not virtualized. The search field reaches the remaining groups.
const MAX_ROW_COUNT = 30;

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.menuItems
 * @param {(group: object) => void} props.onSelect Receives the group's form values.
 * @param {() => void} props.onHidden The sheet opens on mount. Unmount it from here.
 */
export default function CopyGroupSheet({ menuItems, onSelect, onHidden }) {
	const formatPrice = useFormatPrice();
	const [isVisible, setIsVisible] = useState(true);
	const [searchText, setSearchText] = useState("");
	const [templates] = useState(() => listGroupTemplates(menuItems));
	const foldedText = foldText(searchText.trim());
	const matches = templates.filter(({ group, itemNames }) =>
		[group.name, ...itemNames].some((name) => foldText(name).includes(foldedText)),
	);

	function selectGroup(group) {
		// The rows stay pressable during the exit animation.
		if (isVisible) {
			onSelect(group);
			setIsVisible(false);
		}
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Copy options"
			onClose={() => setIsVisible(false)}
			onHidden={onHidden}
		>
			<SearchField
				label="Search by dish or group"
				hint={
					matches.length > MAX_ROW_COUNT
						? `Showing ${MAX_ROW_COUNT} of ${matches.length}. Search to find the rest.`
						: undefined
				}
				value={searchText}
				onChangeText={setSearchText}
			/>
			{matches.length === 0 ? (
				<AppText color="textSecondary">Nothing matches. Try another word.</AppText>
			) : (
				<ListCard>
					{matches.slice(0, MAX_ROW_COUNT).map(({ key, group, itemNames }) => (
						<ListRow
							key={key}
							title={`${group.name} · ${itemNames.length === 1 ? itemNames[0] : formatDishCount(itemNames.length)}`}
							subtitle={formatGroupOptions(group, formatPrice)}
							trailing={<Icon name="add-circle-outline" color="accent" />}
							onPress={() => selectGroup(group)}
						/>
					))}
				</ListCard>
			)}
		</BottomSheet>
	);
}
