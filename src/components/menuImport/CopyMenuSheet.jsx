import { useState } from "react";

import { useCopyMenuMutation } from "../../hooks/useMenuImport";
import { useOtherOwnedRestaurants } from "../../hooks/useMerchantRestaurants";
import { showToast } from "../../stores/useToastStore";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { describeMergeCounts } from "../../utils/menuImport";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import OptionRow from "../ui/OptionRow";

/** Copies the menu of another of the user's restaurants into `restaurant`. */
export default function CopyMenuSheet({ isVisible, restaurant, onClose }) {
	const sourceRestaurants = useOtherOwnedRestaurants(restaurant.id);
	const copyMutation = useCopyMenuMutation(restaurant.id);
	const [selectedId, setSelectedId] = useState(null);
	const sourceId = sourceRestaurants.length === 1 ? sourceRestaurants[0].id : selectedId;

	function handleCopied(counts) {
		const message = describeMergeCounts(counts);
		onClose();
		showToast(
			message
				? { tone: "success", title: "Menu copied", message }
				: { title: "Nothing to copy", message: "That menu has no dishes yet." },
		);
	}

	function resetSheet() {
		setSelectedId(null);
		copyMutation.reset();
	}

	const footer = (
		<>
			{copyMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(copyMutation.error)} />
			)}
			<Button
				label="Copy menu"
				requiresConnection
				disabled={sourceId === null}
				isLoading={copyMutation.isPending}
				onPress={() => copyMutation.mutate(sourceId, { onSuccess: handleCopied })}
			/>
		</>
	);

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Copy the menu from"
			onClose={onClose}
			onHidden={resetSheet}
			footer={footer}
		>
			<ListCard role="radiogroup">
				{sourceRestaurants.map(({ id, name, address }) => (
					<OptionRow
						key={id}
						label={name}
						description={address}
						isSelected={id === sourceId}
						onPress={() => setSelectedId(id)}
					/>
				))}
			</ListCard>
			<AppText variant="caption" color="textSecondary">
				Its dishes are added to {restaurant.name}. Dishes that are on both menus take its prices,
				descriptions, options, allergens and photos. No dish is removed.
			</AppText>
		</BottomSheet>
	);
}
