import { usePaymentMethodsQuery } from "../../hooks/useWallet";
import Button from "../ui/Button";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import SavedCardList from "../wallet/SavedCardList";

const CARD_SKELETON_HEIGHT = 210;

export default function WalletScreen({ navigation }) {
	const paymentMethodsQuery = usePaymentMethodsQuery();
	const footer = (
		<Button
			label="Add card"
			icon="add"
			requiresConnection
			onPress={() => navigation.navigate("AddCard")}
		/>
	);
	const skeleton = (
		<>
			<Skeleton height={CARD_SKELETON_HEIGHT} radius="card" />
			<Skeleton height={CARD_SKELETON_HEIGHT} radius="card" />
		</>
	);

	return (
		<Screen title="Wallet" footer={footer}>
			<QueryBoundary query={paymentMethodsQuery} skeleton={skeleton}>
				{(paymentMethods) => <SavedCardList paymentMethods={paymentMethods} />}
			</QueryBoundary>
		</Screen>
	);
}
