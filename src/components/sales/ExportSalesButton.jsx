import { useExportSalesMutation } from "../../hooks/useSales";
import { showErrorToast } from "../../services/showErrorToast";
import Button from "../ui/Button";

/**
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {import("../../utils/dateRanges").DateRange} props.range
 */
export default function ExportSalesButton({ restaurantId, range }) {
	const exportMutation = useExportSalesMutation(restaurantId);

	return (
		<Button
			variant="text"
			size="small"
			icon="download-outline"
			label="Export CSV"
			requiresConnection
			isLoading={exportMutation.isPending}
			onPress={() => exportMutation.mutate(range, { onError: showExportError })}
		/>
	);
}

function showExportError(error) {
	showErrorToast("Couldn't export your sales", error);
}
