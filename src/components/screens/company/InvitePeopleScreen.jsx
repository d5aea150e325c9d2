import { describeUnapprovedCompany } from "../../../utils/sentInvitations";
import AdminGuard from "../../company/AdminGuard";
import InviteForm from "../../companyPeople/InviteForm";
import EmptyStateView from "../../ui/EmptyStateView";
import FormSkeleton from "../../ui/FormSkeleton";
import Screen from "../../ui/Screen";

/** The route's optional `mealPlanId` parameter preselects a plan. */
export default function InvitePeopleScreen({ navigation, route }) {
	return (
		<AdminGuard skeleton={<FormSkeleton />}>
			{(company) =>
				company.status === "approved" ? (
					<InviteForm companyId={company.id} initialMealPlanId={route.params?.mealPlanId} />
				) : (
					<Screen title="Invite people">
						<EmptyStateView
							{...describeUnapprovedCompany(company)}
							actionLabel="See meal plans"
							onAction={() => navigation.popTo("CompanyPortal", { tab: "plans" })}
						/>
					</Screen>
				)
			}
		</AdminGuard>
	);
}
