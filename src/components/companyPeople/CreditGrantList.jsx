import { useCreditGrantsQuery } from "../../hooks/useCreditGrants";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import PagedList from "../ui/PagedList";
import ActionBar from "./ActionBar";
import CreditGrantCard from "./CreditGrantCard";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").CompanyResponse} props.company
 * @param {() => void} props.onGiveCredit
 */
export default function CreditGrantList({ company, onGiveCredit }) {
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
				<Button icon="gift" label="Give credit" onPress={onGiveCredit} />
			</ActionBar>
		</>
	);
}
