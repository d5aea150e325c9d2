import { useEffect } from "react";

import { getCurrentQuote } from "../../hooks/useCheckout";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useIsOffline } from "../../hooks/useIsOffline";
import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import { useCartStore } from "../../stores/useCartStore";
import { getPaymentNotice, getQuoteNotice, getRunNotice } from "../../utils/checkoutNotices";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import NoticeBanner from "./NoticeBanner";

/**
 * Checkout's main button, below whatever prevents the payment.
 *
 * @param {object} props
 * @param {ReturnType<typeof import("../../hooks/useCheckout").useQuoteQuery>} props.quoteQuery
 * @param {import("../../hooks/useCheckoutPayment").CheckoutPayment} props.payment
 * @param {() => void} props.onChooseTime
 * @param {() => void} props.onChooseCard
 */
export default function CheckoutFooter({ quoteQuery, payment, onChooseTime, onChooseCard }) {
	const formatPrice = useFormatPrice();
	const { pickupAt, run, detachRun } = useCartStore();
	const { error: paymentError, clearError } = payment;
	const runNotice = run && getRunNotice(quoteQuery.error ?? paymentError);
	const cartNotice = quoteQuery.isError
		? getQuoteNotice(quoteQuery.error, pickupAt)
		: getPaymentNotice(payment, formatPrice);
	const notice = runNotice ?? cartNotice;

	// The quote takes over a refusal that it repeats, so that the notice ends with its cause.
	useEffect(() => {
		if (paymentError?.status === 409 && paymentError.code === quoteQuery.error?.code) {
			clearError();
		}
	}, [clearError, paymentError, quoteQuery.error]);

	return (
		<>
			<NoticeBanner
				notice={notice}
				actionHandlers={{ retry: quoteQuery.refetch, chooseTime: onChooseTime, detachRun }}
			/>
			{!notice && quoteQuery.data?.totalCents !== 0 && (
				<AppText variant="caption" color="textSecondary" align="center">
					Charged once your order is accepted
				</AppText>
			)}
			<PayButton quoteQuery={quoteQuery} payment={payment} onChooseCard={onChooseCard} />
		</>
	);
}

function PayButton({ quoteQuery, payment, onChooseCard }) {
	const formatPrice = useFormatPrice();
	const isOffline = useIsOffline();
	const { data: paymentMethods } = usePaymentMethodsQuery();
	const { paymentMethod, error, isDeclined, isPaying, payTotal } = payment;
	const quote = getCurrentQuote(quoteQuery);

	if (isPaying) {
		return <Button label="Paying" isLoading />;
	}
	if (isOffline && quoteQuery.data?.totalCents > 0) {
		return (
			<Button
				icon="lock-closed"
				label={`Pay ${formatPrice(quoteQuery.data.totalCents)}`}
				disabled
			/>
		);
	}
	if (quote?.totalCents === 0) {
		return <Button label="Place order" onPress={() => payTotal(0)} />;
	}
	if (!quote || !paymentMethods) {
		return <Button icon="lock-closed" label="Pay" disabled />;
	}
	if (!paymentMethod) {
		const label = paymentMethods.length > 0 ? "Choose a card" : "Add a card";
		return <Button icon="card" label={label} onPress={onChooseCard} />;
	}
	if (isDeclined) {
		return <Button icon="card" label="Choose another card" onPress={onChooseCard} />;
	}
	const verb = error?.code === "total_changed" ? "Confirm and pay" : "Pay";
	return (
		<Button
			icon="lock-closed"
			label={`${verb} ${formatPrice(quote.totalCents)}`}
			onPress={() => payTotal(quote.totalCents)}
		/>
	);
}
