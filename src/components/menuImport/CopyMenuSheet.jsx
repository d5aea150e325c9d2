import { useState } from "react";
import { View } from "react-native";

import { useCopyMenuMutation } from "../../hooks/useMenuImport";
import { showToast } from "../../stores/useToastStore";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { describeMergeCounts } from "../../utils/menuImport";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import OptionRow from "../ui/OptionRow";

export default function CopyMenuSheet({ isVisible, restaurant, sourceRestaurants, onClose }) {
	const copyMutation = useCopyMenuMutation(restaurant.id);
	const [sourceId, setSourceId] = useState(null);

	function handleCopied(counts) {
		const message = describeMergeCounts(counts);
		onClose();
		showToast(
			message
				? { title: "Menu copied", message }
				: { title: "Nothing to copy", message: "That menu has no dishes yet." },
		);
	}

	function resetSheet() {
		setSourceId(null);
		copyMutation.reset();
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Copy the menu from"
			onClose={onClose}
			onHidden={resetSheet}
			footer={
				<Button
					label="Copy menu"
					requiresConnection
					disabled={sourceId === null}
					isLoading={copyMutation.isPending}
					onPress={() => copyMutation.mutate(sourceId, { onSuccess: handleCopied })}
				/>
			}
		>
			<AppText color="textSecondary">
				Its dishes are added to {restaurant.name}. Dishes that are on both menus take its prices,
				descriptions, options, allergens and photos. No dish is removed.
			</AppText>
			{copyMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(copyMutation.error)} />
			)}
			<View role="radiogroup">
				{sourceRestaurants.map(({ id, name, address }) => (
					<OptionRow
						key={id}
						label={name}
						description={address || undefined}
						isSelected={id === sourceId}
						onPress={() => setSourceId(id)}
					/>
				))}
			</View>
		</BottomSheet>
	);
}
