import AdminGuard from "../../company/AdminGuard";
import IncentiveForm from "../../companyPerks/IncentiveForm";
import FormSkeleton from "../../ui/FormSkeleton";

export default function CreateIncentiveScreen() {
	return (
		<AdminGuard skeleton={<FormSkeleton />}>
			{(company) => <IncentiveForm company={company} />}
		</AdminGuard>
	);
}
