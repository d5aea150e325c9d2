import AdminGuard from "../../company/AdminGuard";
import CompanyPortal from "../../company/CompanyPortal";
import ReportSkeleton from "../../reports/ReportSkeleton";
import Skeleton from "../../ui/Skeleton";

export default function CompanyPortalScreen({ navigation, route }) {
	const skeleton = (
		<>
			<Skeleton height={44} radius="control" />
			<Skeleton height={44} radius="control" />
			<ReportSkeleton />
		</>
	);

	return (
		<AdminGuard skeleton={skeleton}>
			{(company) => (
				<CompanyPortal
					company={company}
					tab={route.params?.tab}
					onTabChange={(tab) => navigation.setParams({ tab })}
				/>
			)}
		</AdminGuard>
	);
}
