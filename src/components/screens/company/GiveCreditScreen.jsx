import AdminGuard from "../../company/AdminGuard";
import CreditForm from "../../companyPeople/CreditForm";
import FormSkeleton from "../../ui/FormSkeleton";

/** The route's `members` parameter lists the recipients, or is null for every member. */
export default function GiveCreditScreen({ route }) {
	return (
		<AdminGuard skeleton={<FormSkeleton />}>
			{(company) => <CreditForm company={company} members={route.params.members} />}
		</AdminGuard>
	);
}
