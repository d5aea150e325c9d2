import { useState } from "react";

import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import { useSelectedPlace } from "../../hooks/useSelectedPlace";
import { usePreferencesStore } from "../../stores/usePreferencesStore";
import HomeFeed from "../home/HomeFeed";
import PlaceHeader from "../home/PlaceHeader";
import PlaceSheet from "../home/PlaceSheet";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

export default function HomeScreen({ navigation }) {
	const { data: savedPlaces } = useSavedPlacesQuery();
	const place = useSelectedPlace();
	const setSelectedPlaceKind = usePreferencesStore((state) => state.setSelectedPlaceKind);
	const [isPlaceSheetVisible, setIsPlaceSheetVisible] = useState(false);

	function openPlaceSheet() {
		setIsPlaceSheetVisible(true);
	}

	function editPlace(kind) {
		setSelectedPlaceKind(kind);
		navigation.navigate("EditPlace", { kind });
	}

	function selectPlace(kind) {
		if (savedPlaces.some((savedPlace) => savedPlace.kind === kind)) {
			setSelectedPlaceKind(kind);
		} else {
			editPlace(kind);
		}
	}

	return (
		<Screen headerVariant="none" isScrollable={false}>
			<PlaceHeader place={place} onAddressPress={openPlaceSheet} onSelect={selectPlace} />
			{place ? (
				// The key resets the filters and the scroll position when the origin changes.
				<HomeFeed
					key={`${place.lat},${place.lng}`}
					place={place}
					onChangeAddress={openPlaceSheet}
				/>
			) : (
				<EmptyStateView
					illustration="round-pushpin"
					title="Where do you pick up?"
					message="Add your home or work to see the places nearby."
					actionLabel="Add an address"
					onAction={openPlaceSheet}
				/>
			)}
			<PlaceSheet
				isVisible={isPlaceSheetVisible}
				selectedKind={place?.kind}
				onSelect={selectPlace}
				onEdit={editPlace}
				onClose={() => setIsPlaceSheetVisible(false)}
			/>
		</Screen>
	);
}
