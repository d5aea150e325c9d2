import { useRef, useState } from "react";

import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useSearchText } from "../../hooks/useSearchText";
import { useSelectedPlace } from "../../hooks/useSelectedPlace";
import ResumeCartBar from "../discovery/ResumeCartBar";
import NoPlaceView from "../places/NoPlaceView";
import PlaceSheet from "../places/PlaceSheet";
import SearchHeader from "../search/SearchHeader";
import SearchResults from "../search/SearchResults";
import Screen from "../ui/Screen";

export default function SearchScreen() {
	const place = useSelectedPlace();
	const isKeyboardVisible = useIsKeyboardVisible();
	const inputRef = useRef(null);
	const [inputText, setInputText] = useState("");
	const [isPlaceSheetVisible, setIsPlaceSheetVisible] = useState(false);
	const searchText = useSearchText(inputText);

	function clearText() {
		setInputText("");
		inputRef.current.focus();
	}

	function openPlaceSheet() {
		inputRef.current.blur();
		setIsPlaceSheetVisible(true);
	}

	return (
		<Screen headerVariant="none" isScrollable={false}>
			<SearchHeader ref={inputRef} value={inputText} onChangeText={setInputText} />
			{place ? (
				<SearchResults
					place={place}
					searchText={searchText}
					onClearText={clearText}
					onChangeAddress={openPlaceSheet}
				/>
			) : (
				<NoPlaceView onAddAddress={openPlaceSheet} />
			)}
			{!isKeyboardVisible && <ResumeCartBar />}
			<PlaceSheet isVisible={isPlaceSheetVisible} onClose={() => setIsPlaceSheetVisible(false)} />
		</Screen>
	);
}
