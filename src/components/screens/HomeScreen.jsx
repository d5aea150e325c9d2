import { useState } from "react";

import { useSelectedPlace } from "../../hooks/useSelectedPlace";
import ResumeCartBar from "../discovery/ResumeCartBar";
import HomeContent from "../home/HomeContent";
import HomeToolbar from "../home/HomeToolbar";
import PlaceHeader from "../home/PlaceHeader";
import NoPlaceView from "../places/NoPlaceView";
import PlaceSheet from "../places/PlaceSheet";
import Screen from "../ui/Screen";

export default function HomeScreen() {
	const place = useSelectedPlace();
	const [isMapVisible, setIsMapVisible] = useState(false);
	const [isPlaceSheetVisible, setIsPlaceSheetVisible] = useState(false);

	function openPlaceSheet() {
		setIsPlaceSheetVisible(true);
	}

	return (
		<Screen headerVariant="none" isScrollable={false}>
			<PlaceHeader onAddressPress={openPlaceSheet} />
			{place ? (
				<>
					<HomeToolbar
						isMapVisible={isMapVisible}
						onToggleMap={() => setIsMapVisible(!isMapVisible)}
					/>
					{/* The key resets the filters and the scroll position when the address changes. */}
					<HomeContent
						key={place.address}
						place={place}
						isMapVisible={isMapVisible}
						onChangeAddress={openPlaceSheet}
					/>
				</>
			) : (
				<NoPlaceView onAddAddress={openPlaceSheet} />
			)}
			<ResumeCartBar />
			<PlaceSheet isVisible={isPlaceSheetVisible} onClose={() => setIsPlaceSheetVisible(false)} />
		</Screen>
	);
}
