import { useForm } from "react-hook-form";

import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useIsFormPreviewVisible } from "../../hooks/useIsFormPreviewVisible";
import { useAddCard } from "../../hooks/useWallet";
import { useCartStore } from "../../stores/useCartStore";
import { parseCard } from "../../utils/cardInput";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playErrorHaptic, playImpactHaptic } from "../../utils/haptics";
import DiscardDialog from "../modals/DiscardDialog";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import CardFields from "../wallet/CardFields";
import CardPreview from "../wallet/CardPreview";

const DEFAULT_VALUES = { number: "", expiry: "", cvc: "", label: "personal" };

/** With the route param isForCheckout, the saved card also becomes the cart's card. */
export default function AddCardScreen({ navigation, route }) {
	const addCard = useAddCard();
	const setPaymentMethodId = useCartStore((state) => state.setPaymentMethodId);
	const { control, formState, handleSubmit, setError, setFocus } = useForm({
		defaultValues: DEFAULT_VALUES,
		mode: "onTouched",
	});
	const { errors, isDirty, isSubmitting } = formState;
	const { dialogProps, goBackWithoutConfirmation } = useDiscardConfirmation(isDirty);
	const isPreviewVisible = useIsFormPreviewVisible();

	async function saveCard(values) {
		try {
			const paymentMethod = await addCard(parseCard(values), values.label);
			// The user can leave during the request.
			if (!navigation.isFocused()) {
				return;
			}
			if (route.params?.isForCheckout) {
				setPaymentMethodId(paymentMethod.id);
			}
			playImpactHaptic();
			goBackWithoutConfirmation();
		} catch (error) {
			playErrorHaptic();
			setError("root", { message: getErrorMessage(error) });
		}
	}

	const footer = (
		<>
			{errors.root && <Banner tone="danger" message={errors.root.message} />}
			<Button
				label="Save card"
				requiresConnection
				isLoading={isSubmitting}
				onPress={handleSubmit(saveCard)}
			/>
		</>
	);

	return (
		<Screen title="Add a card" footer={footer}>
			{isPreviewVisible && <CardPreview control={control} />}
			<CardFields control={control} setFocus={setFocus} />
			<Banner
				tone="neutral"
				icon="lock-closed"
				message="Your number is encrypted. Swingby and restaurants never see it."
			/>
			<DiscardDialog
				title="Discard this card?"
				message="The details you've typed won't be saved."
				{...dialogProps}
			/>
		</Screen>
	);
}
