import ReportSkeleton from "../../reports/ReportSkeleton";
import SalesDashboard from "../../sales/SalesDashboard";
import StaffGuard from "../../staff/StaffGuard";

export default function MerchantSalesScreen() {
	return (
		<StaffGuard isOwnerRequired title="Sales" headerVariant="large" skeleton={<ReportSkeleton />}>
			{(restaurant) => <SalesDashboard restaurant={restaurant} />}
		</StaffGuard>
	);
}
