import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";

import {
	createMenuItem,
	deleteCategory,
	deleteMenuItem,
	deleteMenuItemPhoto,
	renameCategory,
	setStockStatus,
	sortMenu,
	updateMenuItem,
	uploadMenuItemPhoto,
} from "../services/api/menuEditor";
import { restaurantKeys } from "../services/queryKeys";
import { showErrorToast } from "../services/showErrorToast";
import { sortItemsByIds } from "../utils/menuOrder";
import { applyStockChange } from "../utils/menuStock";
import { upsertById } from "../utils/upsertById";
import { useServices } from "./useServices";

const getStockMutationKey = (restaurantId) => ["stock", restaurantId];

/**
 * Takes `{menuItem, body}`, and creates an item if `menuItem` is undefined. The new item's id is
 * fixed at mount, so that a retry after a lost response creates no duplicate.
 */
export function useSaveMenuItemMutation(restaurantId) {
	const { apiClient } = useServices();
	const [newItemId] = useState(randomUUID);
	return useMenuMutation(restaurantId, {
		mutationFn: ({ menuItem, body }) =>
			menuItem
				? updateMenuItem(apiClient, menuItem, body)
				: createMenuItem(apiClient, restaurantId, { ...body, id: newItemId }),
		updateMenu: upsertById,
	});
}

export function useDeleteMenuItemMutation(menuItem) {
	const { apiClient } = useServices();
	return useMenuMutation(menuItem.restaurantId, {
		mutationFn: () => deleteMenuItem(apiClient, menuItem),
		updateMenu: (menuItems) => menuItems.filter(({ id }) => id !== menuItem.id),
	});
}

/** Takes `{menuItem, pickedFile, onProgress}`. */
export function useUploadItemPhotoMutation(restaurantId) {
	const { apiClient } = useServices();
	return useMenuMutation(restaurantId, {
		mutationFn: ({ menuItem, ...upload }) => uploadMenuItemPhoto(apiClient, menuItem, upload),
		updateMenu: upsertById,
	});
}

export function useDeleteItemPhotoMutation(restaurantId) {
	const { apiClient } = useServices();
	return useMenuMutation(restaurantId, {
		mutationFn: (menuItem) => deleteMenuItemPhoto(apiClient, menuItem),
		updateMenu: (menuItems, _, { id }) =>
			menuItems.map((menuItem) => (menuItem.id === id ? { ...menuItem, photo: null } : menuItem)),
	});
}

/** Takes a StockChange. A failure shows a toast, even if the caller has unmounted. */
export function useStockMutation(restaurantId, { onError } = {}) {
	const { apiClient } = useServices();
	return useMenuMutation(restaurantId, {
		mutationKey: getStockMutationKey(restaurantId),
		// Serializes the requests, so that the last press wins.
		scope: { id: `stock:${restaurantId}` },
		mutationFn: ({ menuItemId, ...body }) =>
			setStockStatus(apiClient, { id: menuItemId, restaurantId }, body),
		updateMenu: upsertById,
		onError(error) {
			showErrorToast("That stock change wasn't saved", error);
			onError?.(error);
		},
	});
}

/** Applies the pending stock changes to `menuItems`. They bypass the cache, so a failed one reverts. */
export function useOptimisticStock(restaurantId, menuItems) {
	const pendingChanges = useMutationState({
		filters: { mutationKey: getStockMutationKey(restaurantId), status: "pending" },
		select: (mutation) => mutation.state.variables,
	});
	return useMemo(
		() => pendingChanges.reduce(applyStockChange, menuItems),
		[pendingChanges, menuItems],
	);
}

export function useSortMenuMutation(restaurantId) {
	const { apiClient } = useServices();
	return useMenuMutation(restaurantId, {
		mutationFn: (menuItemIds) => sortMenu(apiClient, restaurantId, menuItemIds),
		updateMenu: (menuItems, _, menuItemIds) => sortItemsByIds(menuItems, menuItemIds),
	});
}

export function useRenameCategoryMutation(restaurantId) {
	const { apiClient } = useServices();
	return useMenuMutation(restaurantId, {
		mutationFn: (body) => renameCategory(apiClient, restaurantId, body),
		updateMenu: (menuItems, _, { name, newName }) =>
			menuItems.map((menuItem) =>
				menuItem.category === name ? { ...menuItem, category: newName } : menuItem,
			),
	});
}

/** Takes the category's name. */
export function useDeleteCategoryMutation(restaurantId) {
	const { apiClient } = useServices();
	return useMenuMutation(restaurantId, {
		mutationFn: (name) => deleteCategory(apiClient, restaurantId, name),
		updateMenu: (menuItems, _, name) => menuItems.filter(({ category }) => category !== name),
	});
}

/** On success, caches `updateMenu(menuItems, response, variables)` instead of refetching the menu. */
function useMenuMutation(restaurantId, { updateMenu, ...mutationOptions }) {
	const queryClient = useQueryClient();
	const queryKey = restaurantKeys.menu(restaurantId);
	return useMutation({
		...mutationOptions,
		async onSuccess(response, variables) {
			await queryClient.cancelQueries({ queryKey });
			queryClient.setQueryData(
				queryKey,
				(menuItems) => menuItems && updateMenu(menuItems, response, variables),
			);
		},
	});
}
