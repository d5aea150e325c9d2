import { useNavigation } from "@react-navigation/native";

import { useAccountQuery } from "../../hooks/useAccount";
import EmptyStateView from "../ui/EmptyStateView";

export default function NoCompanyView() {
	const navigation = useNavigation();
	const { data: account } = useAccountQuery();

	return (
		<EmptyStateView
			illustration="bento-box"
			title="Lunch, on your company"
			message={`If your employer uses Swingby, ask them to invite ${account.email}.`}
			actionLabel="Set up your company"
			onAction={
				account.role === "customer" ? () => navigation.navigate("CreateCompany") : undefined
			}
		/>
	);
}
