import { View } from "react-native";

import { formatCardDetails, formatCardName, isCardExpired } from "../../utils/paymentMethods";
import BottomSheet from "../modals/BottomSheet";
import Button from "../ui/Button";
import OptionRow from "../ui/OptionRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").PaymentMethodResponse[]} props.paymentMethods
 * @param {string} [props.selectedId]
 * @param {boolean} props.isSelectedDeclined
 * @param {boolean} props.isVisible
 * @param {(paymentMethodId: string) => void} props.onSelect
 * @param {() => void} props.onAddCard
 * @param {() => void} props.onClose
 */
export default function PaymentMethodSheet({
	paymentMethods,
	selectedId,
	isSelectedDeclined,
	isVisible,
	onSelect,
	onAddCard,
	onClose,
}) {
	function getTrailingLabel({ id, isDefault }) {
		if (id === selectedId && isSelectedDeclined) {
			return "Declined";
		}
		return isDefault ? "Default" : undefined;
	}

	return (
		<BottomSheet
			title="Pay with"
			isVisible={isVisible}
			onClose={onClose}
			footer={<Button variant="secondary" icon="add" label="Add a card" onPress={onAddCard} />}
		>
			<View role="radiogroup" aria-label="Saved cards">
				{paymentMethods.map((paymentMethod) => (
					<OptionRow
						key={paymentMethod.id}
						label={formatCardName(paymentMethod)}
						description={formatCardDetails(paymentMethod)}
						trailingLabel={getTrailingLabel(paymentMethod)}
						isSelected={paymentMethod.id === selectedId}
						disabled={isCardExpired(paymentMethod)}
						onPress={() => onSelect(paymentMethod.id)}
					/>
				))}
			</View>
		</BottomSheet>
	);
}
