import { useMutation, useQuery } from "@tanstack/react-query";

import { downloadSpendCsv, getSpendReport } from "../services/api/companySpend";
import { companyKeys } from "../services/queryKeys";
import { useServices } from "./useServices";

/**
 * @param {string} companyId
 * @param {import("../utils/dateRanges").DateRange} range
 */
export function useSpendReportQuery(companyId, range) {
	const { apiClient } = useServices();
	return useQuery({
		queryKey: [...companyKeys.detail(companyId), "spend", range],
		queryFn: () => getSpendReport(apiClient, companyId, range),
		// No event announces an employee's order.
		staleTime: 0,
		meta: { invalidatedBy: [{ type: "company", id: companyId }] },
	});
}

/** Downloads the CSV file and opens the share sheet. Variables: the `groupBy` value. */
export function useExportSpendMutation(companyId, range) {
	const { apiClient, sharingService } = useServices();
	return useMutation({
		async mutationFn(groupBy) {
			const bytes = await downloadSpendCsv(apiClient, companyId, { ...range, groupBy });
			const name = `swingby-spend-by-${groupBy}-${range.from}-to-${range.to}.csv`;
			await sharingService.shareFile({ name, mimeType: "text/csv", bytes });
		},
	});
}
