import { useDeleteCategoryMutation } from "../../hooks/useMenuEditor";
import { formatDishCount } from "../../utils/formatCount";
import MutationDialog from "../modals/MutationDialog";
import EditCategorySheet from "./EditCategorySheet";

/**
 * The "edit" sheet of a category, and the "delete" dialog that it leads to.
 *
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {import("../../utils/menuLayout").MenuSection} props.section
 * @param {string[]} props.categories
 * @param {ReturnType<typeof import("../../hooks/useModalSequence").useModalSequence>} props.modals
 */
export default function CategoryModals({ restaurantId, section, categories, modals }) {
	const deleteMutation = useDeleteCategoryMutation(restaurantId);
	const category = section.title;

	return (
		<>
			<EditCategorySheet
				key={category}
				isVisible={modals.activeModal === "edit"}
				restaurantId={restaurantId}
				category={category}
				categories={categories}
				onClose={modals.closeModal}
				onHidden={modals.openPendingModal}
				onDeletePress={() => modals.replaceModal("delete")}
			/>
			<MutationDialog
				isVisible={modals.activeModal === "delete"}
				title={`Delete ${category}?`}
				message={`Its ${formatDishCount(section.menuItems.length)} will leave your menu for good. Orders already placed don't change.`}
				confirmLabel="Delete category"
				isDestructive
				mutation={deleteMutation}
				variables={category}
				successTitle={`${category} deleted`}
				onClose={modals.closeModal}
			/>
		</>
	);
}
