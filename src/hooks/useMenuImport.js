import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { copyMenu, importMenu, previewMenuImport } from "../services/api/menuImport";
import { restaurantKeys } from "../services/queryKeys";
import { assignColumn } from "../utils/menuImport";
import { useServices } from "./useServices";

/** Holds a picked menu file and its preview. A cancelled or failed read keeps the previous ones. */
export function useMenuFile(restaurantId) {
	const { apiClient, fileService } = useServices();
	const [{ pickedFile, preview }, setReadResult] = useState({});
	const readMutation = useMutation({
		async mutationFn({ mapping }) {
			const file = mapping ? pickedFile : await fileService.pickSpreadsheet();
			if (file) {
				const newPreview = await previewMenuImport(apiClient, restaurantId, file, mapping);
				setReadResult({ pickedFile: file, preview: newPreview });
			}
		},
	});

	return {
		fileName: pickedFile?.name,
		preview,
		isReading: readMutation.isPending,
		error: readMutation.error,
		pickFile: () => readMutation.mutate({}),
		setColumn: (fieldName, columnIndex) =>
			readMutation.mutate({ mapping: assignColumn(preview.mapping, fieldName, columnIndex) }),
	};
}

/** Its variable is the preview's items. */
export function useImportMenuMutation(restaurantId) {
	return useMergeMutation(restaurantId, importMenu);
}

/** Its variable is the source restaurant's id. */
export function useCopyMenuMutation(restaurantId) {
	return useMergeMutation(restaurantId, copyMenu);
}

function useMergeMutation(restaurantId, mergeItems) {
	const { apiClient } = useServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (source) => mergeItems(apiClient, restaurantId, source),
		// A request that timed out may still have changed the menu.
		onSettled() {
			queryClient.invalidateQueries({ queryKey: restaurantKeys.menu(restaurantId) });
		},
	});
}
