import SalesDashboard from "../../sales/SalesDashboard";
import SalesSkeleton from "../../sales/SalesSkeleton";
import StaffGuard from "../../staff/StaffGuard";

export default function MerchantSalesScreen() {
	return (
		<StaffGuard isOwnerRequired title="Sales" headerVariant="large" skeleton={<SalesSkeleton />}>
			{(restaurant) => <SalesDashboard restaurant={restaurant} />}
		</StaffGuard>
	);
}
