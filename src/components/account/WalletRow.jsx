import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import { findCheckoutPaymentMethod, formatCardName } from "../../utils/paymentMethods";
import AccountRow from "./AccountRow";

/** @param {{onPress: () => void}} props */
export default function WalletRow({ onPress }) {
	const { data: paymentMethods = [] } = usePaymentMethodsQuery();
	const defaultMethod = findCheckoutPaymentMethod(paymentMethods);

	return (
		<AccountRow
			illustration="credit-card"
			title="Wallet"
			subtitle={
				defaultMethod
					? `Paying with ${formatCardName(defaultMethod)}`
					: "Personal and company cards"
			}
			onPress={onPress}
		/>
	);
}
