import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";

import { useConfirmDialog } from "../../hooks/useConfirmDialog";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useCartStore } from "../../stores/useCartStore";
import { getItemDisabledReason } from "../../utils/getItemDisabledReason";
import { getReplaceCartDialog } from "../../utils/getReplaceCartDialog";
import { playImpactHaptic } from "../../utils/haptics";
import { createCartLine } from "../../utils/modifiers";
import ConfirmDialog from "../modals/ConfirmDialog";
import DiscardDialog from "../modals/DiscardDialog";
import Banner from "../ui/Banner";
import FormTextField from "../ui/FormTextField";
import ItemFooter from "./ItemFooter";
import ItemLayout from "./ItemLayout";
import ModifierGroupCard from "./ModifierGroupCard";

const MAX_NOTE_LENGTH = 140;

/**
 * Customizes menuItem and saves it to the cart.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {string} [props.lineKey] The cart line to edit. If the cart lacks it, a line is added.
 */
export default function ItemForm({ restaurant, menuItem, lineKey }) {
	const navigation = useNavigation();
	const isOffline = useIsOffline();
	const cart = useCartStore();
	const editedLine = cart.lines.find(({ key }) => key === lineKey);
	const defaultValues = {
		optionIds: editedLine?.chosenOptions ?? [],
		quantity: editedLine?.quantity ?? 1,
		note: editedLine?.note ?? "",
	};
	const { control, setValue } = useForm({ defaultValues });
	const { optionIds, quantity, note } = useWatch({ control });
	const { openDialog, dialogProps } = useConfirmDialog();
	const discardConfirmation = useDiscardConfirmation(note.trim() !== defaultValues.note);

	const line = createCartLine(menuItem, { optionIds, quantity, note });
	const isEditing = Boolean(editedLine);
	const hasOtherCart = cart.restaurant !== null && cart.restaurant.id !== restaurant.id;

	function saveLine() {
		// The second press of a double tap arrives while the screen is closing.
		if (!navigation.isFocused()) {
			return;
		}
		if (isEditing) {
			cart.replaceLine(lineKey, line);
		} else {
			cart.addLine(restaurant, line);
		}
		playImpactHaptic();
		discardConfirmation.goBackWithoutConfirmation();
	}

	function confirmCartReplacement() {
		openDialog({
			...getReplaceCartDialog(cart, `Ordering from ${restaurant.name}`),
			onConfirm: saveLine,
		});
	}

	const footer = (
		<ItemFooter
			line={line}
			isEditing={isEditing}
			disabledReason={getItemDisabledReason({
				restaurant,
				menuItem,
				optionIds,
				cart,
				isEditing,
				isOffline,
			})}
			onQuantityChange={(value) => setValue("quantity", value)}
			onSubmit={hasOtherCart ? confirmCartReplacement : saveLine}
		/>
	);

	return (
		<>
			<ItemLayout menuItem={menuItem} restaurant={restaurant} footer={footer}>
				{line.chosenOptions.length < optionIds.length && (
					<Banner tone="accent" message="Something you chose is no longer available." />
				)}
				{menuItem.modifierGroups.map((group) => (
					<ModifierGroupCard
						key={group.options[0].id}
						group={group}
						optionIds={line.chosenOptions}
						onChange={(value) => setValue("optionIds", value)}
					/>
				))}
				<FormTextField
					control={control}
					name="note"
					label="Note for the kitchen"
					placeholder="Anything they should know?"
					maxLength={MAX_NOTE_LENGTH}
					hasCounter
					multiline
					minLineCount={2}
					autoComplete="off"
					returnKeyType="done"
					submitBehavior="blurAndSubmit"
				/>
			</ItemLayout>
			{dialogProps && <ConfirmDialog {...dialogProps} />}
			<DiscardDialog
				title="Discard your note?"
				message="Your note for the kitchen isn't in your cart yet."
				{...discardConfirmation.dialogProps}
			/>
		</>
	);
}
