import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PLACE_KINDS } from "../../constants/placeKinds";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import { usePlaceActions, useSelectedPlace } from "../../hooks/useSelectedPlace";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import BottomSheet from "../modals/BottomSheet";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import OptionRow from "../ui/OptionRow";

/**
 * Selects the current location or a saved place, and edits or adds saved places.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function PlaceSheet({ isVisible, onClose }) {
	const styles = useThemedStyles(createStyleSheet);
	const { data: savedPlaces } = useSavedPlacesQuery();
	const isOffline = useIsOffline();
	const selectedKind = useSelectedPlace()?.kind;
	const { selectPlace, editPlace } = usePlaceActions();
	const [kindToEdit, setKindToEdit] = useState(null);

	function handleSelect(kind) {
		selectPlace(kind);
		onClose();
	}

	function handleEdit(kind) {
		setKindToEdit(kind);
		onClose();
	}

	// EditPlace opens after the exit animation, because a field under a modal can't take the focus.
	function handleHidden() {
		if (kindToEdit) {
			setKindToEdit(null);
			editPlace(kindToEdit);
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
			<ListCard>
				<View style={styles.row}>
					<View style={styles.option}>
						<OptionRow
							label="Current location"
							description="Only checked while Swingby is open"
							isSelected={selectedKind === "current"}
							disabled={isOffline}
							onPress={() => handleSelect("current")}
						/>
					</View>
				</View>
				{PLACE_KINDS.map(renderRow)}
			</ListCard>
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
