import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { hasCardFilled } from "../utils/stampCards";

/**
 * Compares `stampCard` with its previous value. A change while the screen is unfocused is reported
 * at the next focus, and each change is reported until the screen loses focus.
 *
 * @param {import("../utils/stampCards").StampProgress} stampCard
 */
export function useStampCardChange(stampCard) {
	const isFocused = useIsFocused();
	const [{ previous, current }, setCards] = useState({ previous: stampCard, current: stampCard });

	if (isFocused && current !== stampCard) {
		setCards({ previous: current, current: stampCard });
	} else if (!isFocused && previous !== current) {
		setCards({ previous: current, current });
	}

	return {
		hasNewStamp: current.stamps > previous.stamps,
		hasFilled: hasCardFilled(previous, current),
	};
}
