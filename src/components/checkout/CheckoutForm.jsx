import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useQuoteQuery } from "../../hooks/useCheckout";
import { useRestaurantQuery } from "../../hooks/useRestaurants";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import { useCartStore } from "../../stores/useCartStore";
import RunCartBanner from "../run/RunCartBanner";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import CartLinesCard from "./CartLinesCard";
import CheckoutFooter from "./CheckoutFooter";
import CheckoutSkeleton from "./CheckoutSkeleton";
import PaymentMethodSheet from "./PaymentMethodSheet";
import PaymentOptionsCard from "./PaymentOptionsCard";
import PickupCard from "./PickupCard";
import PickupSlotSheet from "./PickupSlotSheet";
import QuoteSummary from "./QuoteSummary";
import RunPickupCard from "./RunPickupCard";
import UnavailableLinesBanner from "./UnavailableLinesBanner";

/**
 * Checkout for a cart that has lines.
 *
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {import("../../hooks/useCheckoutPayment").CheckoutPayment} props.payment
 */
export default function CheckoutForm({ restaurantId, payment }) {
	const styles = useThemedStyles(createStyleSheet);
	const navigation = useNavigation();
	const restaurantQuery = useRestaurantQuery(restaurantId);
	const quoteQuery = useQuoteQuery();
	const { data: paymentMethods = [] } = usePaymentMethodsQuery();
	const run = useCartStore((state) => state.run);
	const setPaymentMethodId = useCartStore((state) => state.setPaymentMethodId);
	const [isSlotSheetVisible, setIsSlotSheetVisible] = useState(false);
	const [isCardSheetVisible, setIsCardSheetVisible] = useState(false);

	const hasAsapQuote = quoteQuery.isSuccess && quoteQuery.data.isAsap;
	const isRunClosed = quoteQuery.error?.code === "run_closed";
	const chooseTime = () => setIsSlotSheetVisible(true);
	const chooseCard = () => (paymentMethods.length > 0 ? setIsCardSheetVisible(true) : addCard());

	function addCard() {
		setIsCardSheetVisible(false);
		navigation.navigate("AddCard", { isForCheckout: true });
	}

	function selectCard(paymentMethodId) {
		// Selecting a declined card again allows another attempt with it.
		payment.clearError();
		setPaymentMethodId(paymentMethodId);
		setIsCardSheetVisible(false);
	}

	const footer = restaurantQuery.data && (
		<CheckoutFooter
			quoteQuery={quoteQuery}
			payment={payment}
			onChooseTime={chooseTime}
			onChooseCard={chooseCard}
		/>
	);

	return (
		<Screen title="Checkout" offlineMessage="You're offline. Your cart is saved." footer={footer}>
			<QueryBoundary query={restaurantQuery} skeleton={<CheckoutSkeleton />}>
				{(restaurant) => (
					<View
						aria-hidden={payment.isPaying}
						style={[styles.form, payment.isPaying && styles.disabled]}
					>
						{!isRunClosed && <RunCartBanner restaurantId={restaurantId} />}
						<UnavailableLinesBanner />
						{run ? (
							<RunPickupCard run={run} restaurant={restaurant} isClosed={isRunClosed} />
						) : (
							<PickupCard
								restaurant={restaurant}
								asapPickupAt={hasAsapQuote ? quoteQuery.data.promisedAt : null}
								onChooseTime={chooseTime}
							/>
						)}
						<CartLinesCard
							restaurantId={restaurantId}
							quoteQuery={quoteQuery}
							onChooseTime={chooseTime}
						/>
						<PaymentOptionsCard
							quote={quoteQuery.data}
							rewardValueCents={restaurant.rewardValueCents}
							payment={payment}
							onChooseCard={chooseCard}
						/>
						<QuoteSummary quoteQuery={quoteQuery} />
						<PickupSlotSheet
							restaurant={restaurant}
							isVisible={isSlotSheetVisible}
							onClose={() => setIsSlotSheetVisible(false)}
						/>
						<PaymentMethodSheet
							paymentMethods={paymentMethods}
							selectedId={payment.paymentMethod?.id}
							isSelectedDeclined={payment.isDeclined}
							isVisible={isCardSheetVisible}
							onSelect={selectCard}
							onAddCard={addCard}
							onClose={() => setIsCardSheetVisible(false)}
						/>
					</View>
				)}
			</QueryBoundary>
		</Screen>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		form: { gap: spacing.md },
		disabled: { pointerEvents: "none" },
	});
}
