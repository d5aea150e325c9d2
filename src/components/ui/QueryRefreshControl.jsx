import { useState } from "react";
import { RefreshControl } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { showErrorToast } from "../../services/showErrorToast";

/**
 * Pull to refresh for a list's refreshControl prop. Other props go to RefreshControl, because
 * ScrollView injects its style and children on Android.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult} props.query
 */
export default function QueryRefreshControl({ query, ...refreshControlProps }) {
	const { colors } = useAppTheme();
	// query.isRefetching is also true for background refetches, which must not show the spinner.
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function handleRefresh() {
		setIsRefreshing(true);
		const { isRefetchError, error } = await query.refetch();
		setIsRefreshing(false);
		if (isRefetchError) {
			showErrorToast("Couldn't refresh", error);
		}
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.accent}
			colors={[colors.accent]}
			progressBackgroundColor={colors.surfaceElevated}
			{...refreshControlProps}
		/>
	);
}
