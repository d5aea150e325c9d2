import { buildMenuImportPreview } from "../../../factories/menuImport";

export const createState = () => ({
	menuImportPreview: buildMenuImportPreview(),
	mergeCounts: { createdCount: 1, updatedCount: 0 },
});

export const routes = {
	"POST /merchant/restaurants/{restaurant_id}/menu/import-preview": ({ state }) =>
		state.menuImportPreview,
	"POST /merchant/restaurants/{restaurant_id}/menu/import": ({ state }) => state.mergeCounts,
	"POST /merchant/restaurants/{restaurant_id}/menu/copy": ({ state }) => state.mergeCounts,
};
