import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/** @param {{company: import("../../services/api/schema").CompanySummary | null}} props */
export default function DeletionSummary({ company }) {
	return (
		<ListCard>
			<ListRow
				icon="trash-outline"
				title="What we delete"
				subtitle="Your name, e-mail address, saved places, cards, favourites, order history and notes, and your stamps, points and unused rewards."
			/>
			<ListRow
				icon="close-circle-outline"
				title="What we cancel"
				subtitle="Orders that a restaurant hasn't accepted yet, and your open runs with everyone's orders in them. Nobody is charged for them."
			/>
			<ListRow
				icon="people-outline"
				title="Your teams"
				subtitle="You leave them all. A team you own passes to whoever has been in it longest, or is deleted if it's only you."
			/>
			{company && (
				<ListRow
					icon="briefcase-outline"
					title="Your company"
					subtitle={`You leave ${company.name} and lose any unspent credit. Its statements keep what it paid, without your name.`}
				/>
			)}
			<ListRow
				icon="bag-handle-outline"
				title="What goes ahead"
				subtitle="Accepted orders are still made and paid for. Collect them first, as you'll lose their pickup codes."
			/>
			<ListRow
				icon="archive-outline"
				title="What we keep"
				subtitle="Each order's items and total, for the restaurant's books, with no link to you."
			/>
		</ListCard>
	);
}
