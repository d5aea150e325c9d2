import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useRenameCategoryMutation } from "../../hooks/useMenuEditor";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { buildRequiredTextRules, findCategory, MAX_NAME_LENGTH } from "../../utils/menuItemForm";
import BottomSheet from "../modals/BottomSheet";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";

/**
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {string} props.category
 * @param {string[]} props.categories
 * @param {() => void} props.onHidden The sheet opens on mount. Unmount it from here.
 */
export default function RenameCategorySheet({ restaurantId, category, categories, onHidden }) {
	const [isVisible, setIsVisible] = useState(true);
	const renameMutation = useRenameCategoryMutation(restaurantId);
	const { control, handleSubmit } = useForm({ defaultValues: { newName: category } });
	const newName = useWatch({ control, name: "newName" });
	const otherCategories = categories.filter((name) => name !== category);
	const mergeTarget = findCategory(otherCategories, newName);

	function closeSheet() {
		setIsVisible(false);
	}

	const submitForm = handleSubmit(() =>
		renameMutation.mutate(
			{ name: category, newName: mergeTarget ?? newName.trim() },
			{ onSuccess: closeSheet },
		),
	);

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Rename category"
			onClose={closeSheet}
			onHidden={onHidden}
			footer={
				<Button
					label={mergeTarget ? "Merge categories" : "Save name"}
					isLoading={renameMutation.isPending}
					requiresConnection
					onPress={submitForm}
				/>
			}
		>
			<FormTextField
				control={control}
				name="newName"
				label="Category name"
				rules={buildRequiredTextRules("Give the category a name")}
				hint={mergeTarget && `You already have ${mergeTarget}. These dishes will join it.`}
				maxLength={MAX_NAME_LENGTH}
				autoComplete="off"
				returnKeyType="done"
				onSubmitEditing={submitForm}
			/>
			{renameMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(renameMutation.error)} />
			)}
		</BottomSheet>
	);
}
