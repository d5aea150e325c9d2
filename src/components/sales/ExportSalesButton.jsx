import { useExportSalesMutation } from "../../hooks/useSales";
import { showToast } from "../../stores/useToastStore";
import { getErrorMessage } from "../../utils/getErrorMessage";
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
			onPress={() => exportMutation.mutate(range, { onError: showErrorToast })}
		/>
	);
}

function showErrorToast(error) {
	showToast({
		tone: "danger",
		title: "Couldn't export your sales",
		message: getErrorMessage(error),
	});
}
