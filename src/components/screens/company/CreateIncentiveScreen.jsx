import AdminGuard from "../../company/AdminGuard";
import FormSkeleton from "../../companyPerks/FormSkeleton";
import IncentiveForm from "../../companyPerks/IncentiveForm";

export default function CreateIncentiveScreen() {
	return (
		<AdminGuard skeleton={<FormSkeleton />}>
			{(company) => <IncentiveForm company={company} />}
		</AdminGuard>
	);
}
