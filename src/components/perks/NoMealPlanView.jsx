import { useNavigation } from "@react-navigation/native";

import { useAccountQuery } from "../../hooks/useAccount";
import { describeInactiveCompany } from "../../utils/perkMessages";
import EmptyStateView from "../ui/EmptyStateView";

/** @param {{company: import("../../services/api/schema").CompanySummary}} props */
export default function NoMealPlanView({ company }) {
	const navigation = useNavigation();
	const isAdmin = useAccountQuery().data.role === "admin";

	return (
		<EmptyStateView
			illustration="office-building"
			title={`You're with ${company.name}`}
			message={
				company.status === "approved"
					? "You're not on a meal plan yet. Once you are, it shows up here."
					: describeInactiveCompany(company.name)
			}
			actionLabel="Open the company portal"
			onAction={isAdmin ? () => navigation.navigate("CompanyPortal", { tab: "plans" }) : undefined}
		/>
	);
}
