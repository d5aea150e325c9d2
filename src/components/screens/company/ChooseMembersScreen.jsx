import AdminGuard from "../../company/AdminGuard";
import MemberSelection from "../../companyPeople/MemberSelection";
import CardListSkeleton from "../../ui/CardListSkeleton";

/** The route's parameters are the `purpose` and `mealPlanId` props of MemberSelection. */
export default function ChooseMembersScreen({ route }) {
	const { purpose, mealPlanId } = route.params;

	return (
		<AdminGuard skeleton={<CardListSkeleton cardHeight={64} />}>
			{(company) => <MemberSelection company={company} purpose={purpose} mealPlanId={mealPlanId} />}
		</AdminGuard>
	);
}
