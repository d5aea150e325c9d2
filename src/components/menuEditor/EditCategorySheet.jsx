import { useForm, useWatch } from "react-hook-form";

import { buildRequiredTextRules } from "../../constants/fieldRules";
import { useRenameCategoryMutation } from "../../hooks/useMenuEditor";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { findCategory, MAX_NAME_LENGTH } from "../../utils/menuItemForm";
import BottomSheet from "../modals/BottomSheet";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";

/**
 * Renames a category, or merges it into another. Other props go to BottomSheet.
 *
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {string} props.category
 * @param {string[]} props.categories
 * @param {() => void} props.onClose
 * @param {() => void} props.onHidden
 * @param {() => void} props.onDeletePress
 */
export default function EditCategorySheet({
	restaurantId,
	category,
	categories,
	onClose,
	onHidden,
	onDeletePress,
	...sheetProps
}) {
	const renameMutation = useRenameCategoryMutation(restaurantId);
	const { control, handleSubmit, reset } = useForm({ defaultValues: { newName: category } });
	const newName = useWatch({ control, name: "newName" });
	const otherCategories = categories.filter((name) => name !== category);
	const mergeTarget = findCategory(otherCategories, newName);

	function handleHidden() {
		reset();
		renameMutation.reset();
		onHidden();
	}

	const submitForm = handleSubmit(() =>
		renameMutation.mutate(
			{ name: category, newName: mergeTarget ?? newName.trim() },
			{ onSuccess: onClose },
		),
	);

	return (
		<BottomSheet
			{...sheetProps}
			title="Edit category"
			onClose={onClose}
			onHidden={handleHidden}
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
				enterKeyHint="done"
				onSubmitEditing={submitForm}
			/>
			{renameMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(renameMutation.error)} />
			)}
			<Button
				label="Delete this category"
				icon="trash-outline"
				variant="dangerText"
				size="small"
				requiresConnection
				disabled={renameMutation.isPending}
				onPress={onDeletePress}
			/>
		</BottomSheet>
	);
}
