import { useFormatPrice } from "../../hooks/useFormatPrice";
import { describeCreditBalance, formatLastDate } from "../../utils/perkMessages";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import Thumbnail from "../ui/Thumbnail";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").OwnCredit[]} props.credits
 * @param {string} props.timeZone The company's.
 * @param {number} props.now
 */
export default function CreditSection({ credits, timeZone, now }) {
	const formatPrice = useFormatPrice();

	return (
		<>
			<SectionHeader title="One-off credit" caption="Any day, anywhere" />
			<ListCard>
				{credits.map((credit) => {
					const expiry = `Use by ${formatLastDate(credit.expiresOn, timeZone, now)}`;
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
