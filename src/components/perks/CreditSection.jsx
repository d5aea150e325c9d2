import { useFormatPrice } from "../../hooks/useFormatPrice";
import { describeCreditBalance } from "../../utils/perkMessages";
import { formatLastDate } from "../../utils/shortDates";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import Thumbnail from "../ui/Thumbnail";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").OwnCredit[]} props.credits
 * @param {import("../../utils/calendarDates").CalendarDate} props.today In the company's time zone.
 * @param {boolean} props.isUsable
 */
export default function CreditSection({ credits, today, isUsable }) {
	const formatPrice = useFormatPrice();

	return (
		<>
			<SectionHeader title="One-off credit" caption={isUsable ? "Any day, anywhere" : "On hold"} />
			<ListCard>
				{credits.map((credit) => {
					const expiry = `Use by ${formatLastDate(credit.expiresOn, today)}`;
					return (
						<ListRow
							key={credit.id}
							accessible
							leading={<Thumbnail name={credit.message} illustration="wrapped-gift" />}
							title={describeCreditBalance(credit, formatPrice)}
							subtitle={credit.message ? `“${credit.message}”\n${expiry}` : expiry}
						/>
					);
				})}
			</ListCard>
		</>
	);
}
