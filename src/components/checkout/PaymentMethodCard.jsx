import { useIsOffline } from "../../hooks/useIsOffline";
import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import { CARD_LABELS, formatCardName } from "../../utils/paymentMethods";
import Banner from "../ui/Banner";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Skeleton from "../ui/Skeleton";
import SkeletonGroup from "../ui/SkeletonGroup";

/**
 * The card that Pay will use.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").PaymentMethodResponse} [props.paymentMethod]
 * @param {() => void} props.onPress
 */
export default function PaymentMethodCard({ paymentMethod, onPress }) {
	const { data: paymentMethods, isPending, isError, refetch } = usePaymentMethodsQuery();
	const isOffline = useIsOffline();

	if (isOffline && !paymentMethods) {
		return null;
	}
	if (isPending) {
		return (
			<SkeletonGroup>
				<Skeleton height={66} radius="card" />
			</SkeletonGroup>
		);
	}
	if (isError && !paymentMethods) {
		return (
			<Banner
				tone="danger"
				message="Your cards didn't load."
				actionLabel="Try again"
				onAction={refetch}
			/>
		);
	}
	return (
		<ListCard>
			<ListRow
				icon="card-outline"
				title={paymentMethod ? formatCardName(paymentMethod) : "No card chosen"}
				subtitle={paymentMethod ? CARD_LABELS[paymentMethod.label] : "You'll need one to pay"}
				accessibilityHint="Chooses the card to pay with"
				onPress={onPress}
			/>
		</ListCard>
	);
}
