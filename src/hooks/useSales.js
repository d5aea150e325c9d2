import { useMutation, useQuery } from "@tanstack/react-query";

import { downloadSalesCsv, getSalesReport } from "../services/api/sales";
import { useServices } from "./useServices";

/**
 * @param {string} restaurantId
 * @param {import("../utils/dateRanges").DateRange} range
 */
export function useSalesReportQuery(restaurantId, range) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: ["sales", restaurantId, range],
		queryFn: () => getSalesReport(apiClient, restaurantId, range),
		meta: { invalidatedBy: [{ type: "queue", id: restaurantId }] },
	});
}

/** Downloads the CSV file and opens the share sheet. Variables: the date range. */
export function useExportSalesMutation(restaurantId) {
	const { apiClient, sharingService } = useServices();
	return useMutation({
		async mutationFn(range) {
			const bytes = await downloadSalesCsv(apiClient, restaurantId, range);
			const name = `swingby-sales-${range.from}-to-${range.to}.csv`;
			await sharingService.shareFile({ name, mimeType: "text/csv", bytes });
		},
	});
}
