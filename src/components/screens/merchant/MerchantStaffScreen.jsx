import StaffDirectory from "../../staff/StaffDirectory";
import StaffGuard from "../../staff/StaffGuard";
import CardListSkeleton from "../../ui/CardListSkeleton";

export default function MerchantStaffScreen() {
	return (
		<StaffGuard isOwnerRequired title="Staff" skeleton={<CardListSkeleton cardHeight={64} />}>
			{(restaurant) => <StaffDirectory key={restaurant.id} restaurant={restaurant} />}
		</StaffGuard>
	);
}
