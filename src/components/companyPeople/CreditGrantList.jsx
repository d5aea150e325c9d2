import { useNavigation } from "@react-navigation/native";

import { useCreditGrantsQuery } from "../../hooks/useCreditGrants";
import ActionBar from "../company/ActionBar";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import PagedList from "../ui/PagedList";
import CreditGrantCard from "./CreditGrantCard";

/** @param {{company: import("../../services/api/schema").CompanyResponse}} props */
export default function CreditGrantList({ company }) {
	const navigation = useNavigation();
	const grantsQuery = useCreditGrantsQuery(company.id);

	return (
		<>
			<PagedList
				query={grantsQuery}
				renderItem={({ item: grant }) => (
					<CreditGrantCard grant={grant} timeZone={company.timeZone} />
				)}
				skeleton={<CardListSkeleton cardHeight={104} />}
				emptyState={
					<EmptyStateView
						illustration="wrapped-gift"
						title="Say thanks with lunch"
						message="Give a one-off credit for a birthday, a launch or a late night. It comes on top of any plan."
					/>
				}
			/>
			<ActionBar>
				<Button
					label="Give credit"
					onPress={() => navigation.navigate("ChooseMembers", { purpose: "credit" })}
				/>
			</ActionBar>
		</>
	);
}
