import { formatRange } from "../../../utils/dateRanges";
import AdminGuard from "../../company/AdminGuard";
import SpendGroupList from "../../company/SpendGroupList";
import CardListSkeleton from "../../ui/CardListSkeleton";
import Screen from "../../ui/Screen";

export default function SpendBreakdownScreen({ route }) {
	const { breakdown, from, to } = route.params;
	const range = { from, to };
	const isByPerson = breakdown === "people";

	return (
		<AdminGuard skeleton={<CardListSkeleton cardHeight={72} />}>
			{(company) => (
				<Screen
					title={isByPerson ? "Spend by person" : "Spend by place"}
					overline={formatRange(range)}
					isScrollable={false}
				>
					<SpendGroupList companyId={company.id} range={range} isByPerson={isByPerson} />
				</Screen>
			)}
		</AdminGuard>
	);
}
