import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useMenuItemSaving } from "../../hooks/useMenuItemSaving";
import { showToast } from "../../stores/useToastStore";
import { playErrorHaptic } from "../../utils/haptics";
import { buildItemFormValues, buildItemRequest } from "../../utils/menuItemForm";
import { listCategories } from "../../utils/menuOrder";
import DiscardDialog from "../modals/DiscardDialog";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import DeleteItemButton from "./DeleteItemButton";
import DietaryFields from "./DietaryFields";
import ItemBasicFields from "./ItemBasicFields";
import ItemFormFooter from "./ItemFormFooter";
import ItemImageField from "./ItemImageField";
import ModifierGroupsField from "./ModifierGroupsField";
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
	const form = useForm({
		defaultValues: buildItemFormValues(menuItem ?? { category: defaultCategory }),
	});
	const { control, handleSubmit } = form;
	const { isDirty, isSubmitting } = form.formState;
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
			<ItemImageField
				control={control}
				restaurantId={restaurantId}
				photo={saving.savedItem?.photo}
				onUpload={saving.setPhoto}
				onRemove={saving.removePhoto}
			/>
			<ItemBasicFields form={form} categories={categories} autoFocus={isNew} />
			<SectionHeader title="Options" />
			<ModifierGroupsField
				control={control}
				otherItems={menuItems.filter(({ id }) => id !== menuItemId)}
			/>
			<SectionHeader title="Diet and allergens" />
			<DietaryFields control={control} />
			<SectionHeader title="Serving times" />
			<TimeWindowFields control={control} />
			{!isNew && saving.savedItem && (
				<DeleteItemButton menuItem={saving.savedItem} onDeleted={goBackWithoutConfirmation} />
			)}
			<DiscardDialog message="Anything you haven't saved will be lost." {...dialogProps} />
		</Screen>
	);
}
