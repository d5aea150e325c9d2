import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useCartStore } from "../../stores/useCartStore";
import { formatRewardCoverage } from "../../utils/checkoutNotices";
import ListCard from "../ui/ListCard";
import SwitchRow from "../ui/SwitchRow";

/**
 * The switch that spends a stamp reward on this order.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QuoteResponse} props.quote
 * @param {number} props.rewardValueCents
 */
export default function StampRewardCard({ quote, rewardValueCents }) {
	const formatPrice = useFormatPrice();
	const isOffline = useIsOffline();
	const { shouldUseStampReward, setShouldUseStampReward } = useCartStore();

	return (
		<ListCard>
			<SwitchRow
				icon="gift-outline"
				title="Use stamp reward"
				subtitle={formatRewardCoverage(quote, rewardValueCents, formatPrice)}
				value={shouldUseStampReward}
				disabled={isOffline}
				onChange={setShouldUseStampReward}
			/>
		</ListCard>
	);
}
