import { useFormatPrice } from "../../hooks/useFormatPrice";
import { describeIncentive } from "../../utils/perkMessages";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import BonusBadge from "./BonusBadge";
import PerkRestaurantRow from "./PerkRestaurantRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").OwnIncentive[]} props.incentives
 * @param {import("../../utils/calendarDates").CalendarDate} props.today In the company's time zone.
 */
export default function IncentiveSection({ incentives, today }) {
	const formatPrice = useFormatPrice();

	return (
		<>
			<SectionHeader title="Goes further here" />
			<ListCard>
				{incentives.map((incentive) => (
					<PerkRestaurantRow
						key={incentive.id}
						restaurant={incentive.restaurant}
						subtitle={describeIncentive(incentive, today, formatPrice)}
						trailing={<BonusBadge bonusPercent={incentive.bonusPercent} />}
					/>
				))}
			</ListCard>
		</>
	);
}
