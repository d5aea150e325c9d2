import { useNavigation } from "@react-navigation/native";

import { useAccountQuery } from "../../hooks/useAccount";
import { useCompanyQuery } from "../../hooks/useCompany";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";

/**
 * Renders a screen of the portal with the company that the user administers, or else a way out.
 *
 * @param {object} props
 * @param {import("react").ReactNode} props.skeleton
 * @param {(company: import("../../services/api/schema").CompanyResponse) => import("react").ReactNode} props.children
 */
export default function AdminGuard({ skeleton, children }) {
	const navigation = useNavigation();
	const { role, company } = useAccountQuery().data;
	const companyId = role === "admin" ? company?.id : undefined;
	const companyQuery = useCompanyQuery(companyId);

	// The cached company outlives the admin role, so this error takes precedence over it.
	if (!companyId || companyQuery.error?.code === "not_found") {
		return (
			<Screen title="Company portal">
				<EmptyStateView
					illustration="locked"
					title={company ? `You're not an admin of ${company.name}` : "You're not a company admin"}
					message="Only admins can see spending and manage people. One of them can give you access."
					actionLabel="Back to Account"
					onAction={() => navigation.popTo("CustomerTabs", { screen: "Account" })}
				/>
			</Screen>
		);
	}
	if (!companyQuery.data) {
		return (
			<Screen title={company.name}>
				<QueryBoundary query={companyQuery} skeleton={skeleton} />
			</Screen>
		);
	}
	return children(companyQuery.data);
}
