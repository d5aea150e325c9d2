import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { ALLERGENS } from "../../constants/allergens";
import { DIETARY_BADGES } from "../../constants/dietary";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useMenuItemSaving } from "../../hooks/useMenuItemSaving";
import { showToast } from "../../stores/useToastStore";
import { playErrorHaptic } from "../../utils/haptics";
import {
	buildItemFormValues,
	buildItemRequest,
	buildRequiredTextRules,
	MAX_DESCRIPTION_LENGTH,
	MAX_ITEM_NAME_LENGTH,
} from "../../utils/menuItemForm";
import { listCategories } from "../../utils/menuOrder";
import ConfirmDialog from "../modals/ConfirmDialog";
import FormPriceField from "../ui/FormPriceField";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import CategoryField from "./CategoryField";
import DeleteItemButton from "./DeleteItemButton";
import ItemFormFooter from "./ItemFormFooter";
import ItemImageFields from "./ItemImageFields";
import ModifierGroupsField from "./ModifierGroupsField";
import TagsField from "./TagsField";
import TimeWindowFields from "./TimeWindowFields";

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.restaurantId
 * @param {import("../../services/api/schema").MenuItemResponse[]} props.menuItems The whole menu.
 * @param {string} [props.menuItemId] Undefined for a new item.
 * @param {string} [props.defaultCategory]
 * @param {(lastCategory: string) => void} props.onAddAnother
 */
export default function MenuItemForm({
	title,
	restaurantId,
	menuItems,
	menuItemId,
	defaultCategory,
	onAddAnother,
}) {
	const navigation = useNavigation();
	const isNew = !menuItemId;
	const menuItem = menuItems.find(({ id }) => id === menuItemId);
	const categories = listCategories(menuItems);
	const saving = useMenuItemSaving(restaurantId, menuItem);
	const {
		control,
		handleSubmit,
		setFocus,
		formState: { isDirty, isSubmitting },
	} = useForm({ defaultValues: buildItemFormValues(menuItem ?? { category: defaultCategory }) });
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(
		isDirty || saving.hasDeferredPhoto,
	);

	function submitForm(onSaved) {
		return handleSubmit(async (values) => {
			const body = buildItemRequest(values, categories);
			if (!(await saving.saveItem(body))) {
				return;
			}
			showToast({ tone: "success", title: `${body.name} ${isNew ? "added" : "saved"}` });
			// The user may have left during the request.
			if (navigation.isFocused()) {
				onSaved(body.category);
			}
		}, playErrorHaptic)();
	}

	return (
		<Screen
			title={title}
			footer={
				<ItemFormFooter
					saving={saving}
					isSubmitting={isSubmitting}
					onSave={() => submitForm(goBackWithoutConfirmation)}
					onSaveAndAdd={isNew ? () => submitForm(onAddAnother) : undefined}
				/>
			}
		>
			<FormTextField
				control={control}
				name="name"
				label="Dish name"
				rules={buildRequiredTextRules("Give the dish a name")}
				maxLength={MAX_ITEM_NAME_LENGTH}
				autoFocus={isNew}
				autoComplete="off"
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("priceCents")}
			/>
			<FormPriceField control={control} name="priceCents" label="Price" minCents={0} />
			<CategoryField control={control} categories={categories} />
			<FormTextField
				control={control}
				name="description"
				label="Description (optional)"
				placeholder="What's in it, and what makes it good"
				maxLength={MAX_DESCRIPTION_LENGTH}
				multiline
			/>
			<ItemImageFields
				control={control}
				photo={saving.savedItem?.photo}
				onUpload={saving.setPhoto}
				onRemove={saving.removePhoto}
			/>
			<ModifierGroupsField
				control={control}
				otherItems={menuItems.filter(({ id }) => id !== menuItemId)}
			/>
			<TagsField control={control} name="dietaryTags" title="Dietary tags" tags={DIETARY_BADGES} />
			<TagsField control={control} name="allergens" title="Allergens" tags={ALLERGENS} />
			<TimeWindowFields control={control} />
			{!isNew && saving.savedItem && (
				<DeleteItemButton menuItem={saving.savedItem} onDeleted={goBackWithoutConfirmation} />
			)}
			<ConfirmDialog
				title="Discard your changes?"
				message="Anything you haven't saved will be lost."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				isDestructive
				{...dialogProps}
			/>
		</Screen>
	);
}
