import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useIsOffline } from "../../hooks/useIsOffline";
import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import { useCartStore } from "../../stores/useCartStore";
import { formatRewardCoverage } from "../../utils/checkoutNotices";
import ListCard from "../ui/ListCard";
import SwitchRow from "../ui/SwitchRow";
import PaymentMethodRow from "./PaymentMethodRow";

/**
 * The stamp reward switch and the card choice. Renders nothing if neither applies.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QuoteResponse} [props.quote]
 * @param {number} props.rewardValueCents
 * @param {import("../../hooks/useCheckoutPayment").CheckoutPayment} props.payment
 * @param {() => void} props.onChooseCard
 */
export default function PaymentOptionsCard({ quote, rewardValueCents, payment, onChooseCard }) {
	const formatPrice = useFormatPrice();
	const isOffline = useIsOffline();
	const paymentMethodsQuery = usePaymentMethodsQuery();
	const { shouldUseStampReward, setShouldUseStampReward } = useCartStore();
	const hasRewardRow = quote?.rewardsAvailable > 0;
	const isWalletUnavailable = isOffline && !paymentMethodsQuery.data;
	const hasCardRow = quote?.totalCents !== 0 && !isWalletUnavailable;

	if (!hasRewardRow && !hasCardRow) {
		return null;
	}
	return (
		<ListCard>
			{hasRewardRow && (
				<SwitchRow
					icon="gift-outline"
					title="Use stamp reward"
					subtitle={formatRewardCoverage(quote, rewardValueCents, formatPrice)}
					value={shouldUseStampReward}
					disabled={isOffline}
					onChange={setShouldUseStampReward}
				/>
			)}
			{hasCardRow && (
				<PaymentMethodRow
					paymentMethodsQuery={paymentMethodsQuery}
					payment={payment}
					onPress={onChooseCard}
				/>
			)}
		</ListCard>
	);
}
