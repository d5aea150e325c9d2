import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { selectEntriesByState } from "../utils/queueTiming";

/** Shows the number of placed `entries` on the caller's tab. */
export function useQueueTabBadge(entries = []) {
	const navigation = useNavigation();
	const placedEntryCount = selectEntriesByState(entries, "placed").length;

	useEffect(() => {
		navigation.setOptions({ tabBarBadge: placedEntryCount || undefined });
		return () => navigation.setOptions({ tabBarBadge: undefined });
	}, [navigation, placedEntryCount]);
}
