import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { selectEntriesByState } from "../utils/queueTiming";
import { useAppTheme } from "./useAppTheme";

/** Shows the number of placed `entries` on the caller's tab. */
export function useQueueTabBadge(entries = []) {
	const navigation = useNavigation();
	const { colors, spacing, typography } = useAppTheme();
	const placedEntryCount = selectEntriesByState(entries, "placed").length;

	useEffect(() => {
		navigation.setOptions({
			tabBarBadge: placedEntryCount || undefined,
			tabBarBadgeStyle: {
				end: -spacing.sm,
				backgroundColor: colors.danger,
				color: colors.background,
				fontFamily: typography.label.fontFamily,
			},
		});
		return () => navigation.setOptions({ tabBarBadge: undefined });
	}, [colors, navigation, placedEntryCount, spacing, typography]);
}
