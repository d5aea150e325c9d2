import { StyleSheet, View } from "react-native";

import { useAccountQuery } from "../../hooks/useAccount";
import { useMailReceiptMutation, useShareReceiptMutation } from "../../hooks/useReceipt";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showErrorToast } from "../../services/showErrorToast";
import { showToast } from "../../stores/useToastStore";
import Button from "../ui/Button";

export default function ReceiptActions({ orderId }) {
	const styles = useThemedStyles(createStyleSheet);
	const { email } = useAccountQuery().data;
	const shareMutation = useShareReceiptMutation();
	const mailMutation = useMailReceiptMutation();

	function shareReceipt() {
		shareMutation.mutate(orderId, {
			onError: (error) => showErrorToast("Couldn't share the receipt", error),
		});
	}

	function mailReceipt() {
		mailMutation.mutate(orderId, {
			onSuccess: () =>
				showToast({
					tone: "success",
					title: "Receipt on its way",
					message: `Look for it at ${email}.`,
				}),
			onError: (error) => showErrorToast("Couldn't send the receipt", error),
		});
	}

	return (
		<View style={styles.actions}>
			<Button
				label="Share"
				icon="share-outline"
				variant="secondary"
				requiresConnection
				isLoading={shareMutation.isPending}
				onPress={shareReceipt}
				style={styles.button}
			/>
			<Button
				label="Send by e-mail"
				icon="mail-outline"
				requiresConnection
				isLoading={mailMutation.isPending}
				onPress={mailReceipt}
				style={styles.button}
			/>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
		button: { flexGrow: 1 },
	});
}
