import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import { formatCardName } from "../../utils/paymentMethods";
import AccountRow from "./AccountRow";

/** @param {{onPress: () => void}} props */
export default function WalletRow({ onPress }) {
	const { data: paymentMethods } = usePaymentMethodsQuery();
	const defaultMethod = paymentMethods?.find(({ isDefault }) => isDefault);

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
