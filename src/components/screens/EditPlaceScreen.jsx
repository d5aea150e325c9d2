import { useState } from "react";

import { getPlaceKind } from "../../constants/placeKinds";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import DraftPlaceCard from "../places/DraftPlaceCard";
import PlaceCard from "../places/PlaceCard";
import PlacePicker from "../places/PlacePicker";
import RemovePlaceButton from "../places/RemovePlaceButton";
import SavePlacesButton from "../places/SavePlacesButton";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

export default function EditPlaceScreen({ navigation, route }) {
	const { kind } = route.params;
	const [draft, setDraft] = useState(null);
	const { data: savedPlaces } = useSavedPlacesQuery();
	const savedPlace = savedPlaces.find((place) => place.kind === kind);
	const placeKind = getPlaceKind(kind);
	const closeScreen = () => navigation.goBack();

	if (!placeKind) {
		return (
			<Screen>
				<EmptyStateView
					illustration="world-map"
					title="We couldn't find that place"
					actionLabel="Go back"
					onAction={closeScreen}
				/>
			</Screen>
		);
	}
	return (
		<Screen
			title={`${placeKind.label} address`}
			footer={
				draft && <SavePlacesButton label="Save address" places={[draft]} onSaved={closeScreen} />
			}
		>
			{draft ? (
				<DraftPlaceCard draft={draft} onDiscard={() => setDraft(null)} />
			) : (
				<PlacePicker
					label={savedPlace ? "Search for a new address" : "Search for an address"}
					autoFocus={!savedPlace}
					origin={savedPlace ?? savedPlaces[0]}
					onSelect={(result) => setDraft({ ...result, kind })}
				>
					{savedPlace && (
						<PlaceCard
							place={savedPlace}
							action={
								<RemovePlaceButton
									kind={kind}
									isLastPlace={savedPlaces.length === 1}
									onRemoved={closeScreen}
								/>
							}
						/>
					)}
				</PlacePicker>
			)}
		</Screen>
	);
}
