import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PLACE_KINDS } from "../../constants/placeKinds";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import BottomSheet from "../modals/BottomSheet";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import OptionRow from "../ui/OptionRow";

/**
 * Lists the saved places, to select, edit or add one.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} [props.selectedKind]
 * @param {(kind: string) => void} props.onSelect
 * @param {(kind: string) => void} props.onEdit Called once the sheet is hidden, because a field
 *   under a modal can't take the focus.
 * @param {() => void} props.onClose
 */
export default function PlaceSheet({ isVisible, selectedKind, onSelect, onEdit, onClose }) {
	const styles = useThemedStyles(createStyleSheet);
	const { data: savedPlaces } = useSavedPlacesQuery();
	const [kindToEdit, setKindToEdit] = useState(null);

	function handleSelect(kind) {
		onSelect(kind);
		onClose();
	}

	function handleEdit(kind) {
		setKindToEdit(kind);
		onClose();
	}

	function handleHidden() {
		if (kindToEdit) {
			setKindToEdit(null);
			onEdit(kindToEdit);
		}
	}

	function renderRow({ kind, label }) {
		const place = savedPlaces.find((savedPlace) => savedPlace.kind === kind);
		if (!place) {
			return (
				<ListRow
					key={kind}
					icon="add-circle"
					title={`Add ${kind} address`}
					onPress={() => handleEdit(kind)}
				/>
			);
		}
		return (
			<View key={kind} style={styles.row}>
				<View style={styles.option}>
					<OptionRow
						label={label}
						description={place.address}
						isSelected={kind === selectedKind}
						onPress={() => handleSelect(kind)}
					/>
				</View>
				<IconButton
					icon="pencil"
					iconSize={18}
					variant="filled"
					label={`Edit ${kind} address`}
					onPress={() => handleEdit(kind)}
				/>
			</View>
		);
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Pickup near"
			onClose={onClose}
			onHidden={handleHidden}
		>
			<ListCard>{PLACE_KINDS.map(renderRow)}</ListCard>
		</BottomSheet>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.sm,
			paddingVertical: spacing.xs,
		},
		option: { flex: 1 },
	});
}
