import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { useMenuQuery } from "../../hooks/useRestaurants";
import QueryBoundary from "../ui/QueryBoundary";
import QueryRefreshControl from "../ui/QueryRefreshControl";
import EmptyMenu from "./EmptyMenu";
import MenuEditorList from "./MenuEditorList";
import MenuEditorSkeleton from "./MenuEditorSkeleton";

/**
 * Fills its container and scrolls itself. Staff who aren't owners can only change stock.
 *
 * @param {{restaurant: {id: string, isOwner: boolean}}} props
 */
export default function MenuEditor({ restaurant }) {
	const menuQuery = useMenuQuery(restaurant.id);
	const { refetch } = menuQuery;

	// No event announces a change made on another device, and a tab stays mounted.
	useFocusEffect(
		useCallback(() => {
			refetch({ cancelRefetch: false });
		}, [refetch]),
	);

	return (
		<View style={styles.container}>
			<QueryBoundary query={menuQuery} skeleton={<MenuEditorSkeleton />}>
				{(menuItems) =>
					menuItems.length === 0 ? (
						<EmptyMenu restaurant={restaurant} />
					) : (
						<MenuEditorList
							key={restaurant.id}
							restaurant={restaurant}
							savedItems={menuItems}
							refreshControl={<QueryRefreshControl query={menuQuery} />}
						/>
					)
				}
			</QueryBoundary>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, overflow: "hidden" },
});
