import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { CARD_LABELS, formatCardName } from "../../utils/paymentMethods";
import Banner from "../ui/Banner";
import ListRow from "../ui/ListRow";
import Skeleton from "../ui/Skeleton";
import SkeletonGroup from "../ui/SkeletonGroup";

/**
 * The card that Pay will use.
 *
 * @param {object} props
 * @param {import("@tanstack/react-query").UseQueryResult} props.paymentMethodsQuery
 * @param {import("../../hooks/useCheckoutPayment").CheckoutPayment} props.payment
 * @param {() => void} props.onPress
 */
export default function PaymentMethodRow({ paymentMethodsQuery, payment, onPress }) {
	const styles = useThemedStyles(createStyleSheet);

	if (paymentMethodsQuery.isPending) {
		return (
			<SkeletonGroup style={styles.placeholder}>
				<Skeleton height={41} />
			</SkeletonGroup>
		);
	}
	if (!paymentMethodsQuery.data) {
		return (
			<Banner
				tone="danger"
				message="Your cards didn't load."
				actionLabel="Try again"
				onAction={paymentMethodsQuery.refetch}
				style={styles.placeholder}
			/>
		);
	}
	return (
		<ListRow
			icon="card-outline"
			isDestructive={payment.isDeclined}
			accessibilityHint="Chooses the card to pay with"
			onPress={onPress}
			{...getRowText(payment)}
		/>
	);
}

function getRowText({ paymentMethod, isDeclined }) {
	if (!paymentMethod) {
		return { title: "No card chosen", subtitle: "You'll need one to pay" };
	}
	return {
		title: formatCardName(paymentMethod),
		subtitle: isDeclined ? "Declined" : CARD_LABELS[paymentMethod.label],
	};
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		placeholder: { marginVertical: spacing.md },
	});
}
