import { useState } from "react";

import {
	useDeleteItemPhotoMutation,
	useSaveMenuItemMutation,
	useUploadItemPhotoMutation,
} from "./useMenuEditor";

/**
 * Saves one item and its photo. A photo picked before the item exists is uploaded by `saveItem`.
 * If that upload fails, the next `saveItem` updates the created item and retries the upload.
 *
 * @param {string} restaurantId
 * @param {import("../services/api/schema").MenuItemResponse} [initialItem] Undefined for a new item.
 */
export function useMenuItemSaving(restaurantId, initialItem) {
	const [savedItem, setSavedItem] = useState(initialItem);
	const [deferredFile, setDeferredFile] = useState(null);
	const [uploadProgress, setUploadProgress] = useState(0);
	const saveMutation = useSaveMenuItemMutation(restaurantId);
	const uploadMutation = useUploadItemPhotoMutation(restaurantId);
	const deletePhotoMutation = useDeleteItemPhotoMutation(restaurantId);

	async function uploadPhoto(menuItem, pickedFile, onProgress) {
		setSavedItem(await uploadMutation.mutateAsync({ menuItem, pickedFile, onProgress }));
		setDeferredFile(null);
	}

	return {
		savedItem,
		hasDeferredPhoto: deferredFile !== null,
		saveError: saveMutation.error,
		photoError: deferredFile && uploadMutation.error,
		uploadProgress: deferredFile && uploadMutation.isPending ? uploadProgress : null,

		/** Resolves to false if `saveError` or `photoError` was set. */
		async saveItem(body) {
			try {
				const menuItem = await saveMutation.mutateAsync({ menuItem: savedItem, body });
				setSavedItem(menuItem);
				if (deferredFile) {
					setUploadProgress(0);
					await uploadPhoto(menuItem, deferredFile, setUploadProgress);
				}
				return true;
			} catch {
				return false;
			}
		},

		async setPhoto(pickedFile, onProgress) {
			if (savedItem) {
				await uploadPhoto(savedItem, pickedFile, onProgress);
			} else {
				setDeferredFile(pickedFile);
			}
		},

		async removePhoto() {
			setDeferredFile(null);
			if (savedItem?.photo) {
				await deletePhotoMutation.mutateAsync(savedItem);
				setSavedItem({ ...savedItem, photo: null });
			}
		},
	};
}
