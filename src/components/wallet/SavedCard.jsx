import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useUpdatePaymentMethodMutation } from "../../hooks/useWallet";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { formatCardName, isCardExpired } from "../../utils/paymentMethods";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import SavedCardFace from "./SavedCardFace";
import SwipeToDelete from "./SwipeToDelete";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").PaymentMethodResponse} props.paymentMethod
 * @param {() => void} props.onDelete
 */
export default function SavedCard({ paymentMethod, onDelete }) {
	const styles = useThemedStyles(createStyleSheet);
	const isOffline = useIsOffline();
	const labelMutation = useUpdatePaymentMethodMutation(paymentMethod.id);
	const defaultMutation = useUpdatePaymentMethodMutation(paymentMethod.id);
	const error = labelMutation.error ?? defaultMutation.error;
	const cardName = formatCardName(paymentMethod);
	const otherLabel = paymentMethod.label === "personal" ? "company" : "personal";

	return (
		<SwipeToDelete disabled={isOffline} onDelete={onDelete}>
			<Card isPadded={false}>
				<SavedCardFace paymentMethod={paymentMethod} />
				<View style={styles.footer}>
					<View style={styles.actions}>
						<CardAction
							label={`Mark as ${otherLabel}`}
							cardName={cardName}
							isLoading={labelMutation.isPending}
							onPress={() => labelMutation.mutate({ label: otherLabel })}
						/>
						{!paymentMethod.isDefault && !isCardExpired(paymentMethod) && (
							<CardAction
								label="Set default"
								cardName={cardName}
								isLoading={defaultMutation.isPending}
								onPress={() => defaultMutation.mutate({ isDefault: true })}
							/>
						)}
					</View>
					<IconButton
						icon="trash-outline"
						iconSize={20}
						color="danger"
						label={`Delete ${cardName}`}
						disabled={isOffline}
						onPress={onDelete}
					/>
				</View>
				{error && <Banner tone="danger" message={getErrorMessage(error)} style={styles.error} />}
			</Card>
		</SwipeToDelete>
	);
}

function CardAction({ label, cardName, ...buttonProps }) {
	return (
		<Button
			label={label}
			aria-label={`${label}, ${cardName}`}
			variant="text"
			size="small"
			requiresConnection
			{...buttonProps}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		footer: { flexDirection: "row", paddingLeft: spacing.md, padding: spacing.xs },
		actions: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
		error: { margin: spacing.md, marginTop: 0 },
	});
}
