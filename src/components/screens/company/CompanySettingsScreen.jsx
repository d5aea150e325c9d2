import AdminGuard from "../../company/AdminGuard";
import CompanySettingsForm from "../../company/CompanySettingsForm";
import FormSkeleton from "../../ui/FormSkeleton";

export default function CompanySettingsScreen() {
	return (
		<AdminGuard skeleton={<FormSkeleton />}>
			{(company) => <CompanySettingsForm company={company} />}
		</AdminGuard>
	);
}
