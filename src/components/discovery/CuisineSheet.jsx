import BottomSheet from "../modals/BottomSheet";
import Button from "../ui/Button";
import CuisineGrid from "./CuisineGrid";

/**
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} [props.cuisineId]
 * @param {(cuisineId?: string) => void} props.onChange
 * @param {() => void} props.onClose
 */
export default function CuisineSheet({ isVisible, cuisineId, onChange, onClose }) {
	function selectCuisine(selectedId) {
		onChange(selectedId);
		onClose();
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title="What do you fancy?"
			onClose={onClose}
			footer={
				<Button label="Any cuisine" variant="secondary" onPress={() => selectCuisine(undefined)} />
			}
		>
			<CuisineGrid selectedIds={[cuisineId]} onSelect={selectCuisine} />
		</BottomSheet>
	);
}
