import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../../hooks/useIsOffline";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { useUpdatePaymentMethodMutation } from "../../hooks/useWallet";
import { showErrorToast } from "../../services/showErrorToast";
import {
	CARD_LABEL_ICONS,
	formatCardExpiry,
	formatCardName,
	isCardExpired,
} from "../../utils/paymentMethods";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import CardAction from "./CardAction";
import CardFace from "./CardFace";
import SwipeToDelete from "./SwipeToDelete";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").PaymentMethodResponse} props.paymentMethod
 * @param {() => void} props.onDelete
 */
export default function SavedCard({ paymentMethod, onDelete }) {
	const { id, brand, last4, label, isDefault } = paymentMethod;
	const styles = useThemedStyles(createStyleSheet);
	const isOffline = useIsOffline();
	const { mutate, variables, isPending } = useUpdatePaymentMethodMutation(id);
	const isExpired = isCardExpired(paymentMethod);
	const otherLabel = label === "personal" ? "company" : "personal";
	const actionProps = { cardName: formatCardName(paymentMethod), disabled: isOffline || isPending };

	function saveChanges(changes) {
		mutate(changes, { onError: (error) => showErrorToast("Couldn't change that card", error) });
	}

	return (
		<SwipeToDelete disabled={isOffline} onDelete={onDelete}>
			<Card isPadded={false}>
				<CardFace
					accessible
					brand={brand}
					numberText={`•••• ${last4}`}
					expiryText={formatCardExpiry(paymentMethod)}
					label={label}
					isMuted={isExpired || (label === "personal" && !isDefault)}
					badge={renderBadge({ isExpired, isDefault })}
				/>
				<View style={styles.actions}>
					{!isDefault && !isExpired && (
						<CardAction
							label="Set default"
							icon="star-outline"
							isLoading={isPending && "isDefault" in variables}
							onPress={() => saveChanges({ isDefault: true })}
							{...actionProps}
						/>
					)}
					<CardAction
						label={`Mark as ${otherLabel}`}
						icon={CARD_LABEL_ICONS[otherLabel]}
						isLoading={isPending && "label" in variables}
						onPress={() => saveChanges({ label: otherLabel })}
						{...actionProps}
					/>
					<CardAction
						label="Delete"
						icon="trash-outline"
						iconColor="danger"
						onPress={onDelete}
						{...actionProps}
					/>
				</View>
			</Card>
		</SwipeToDelete>
	);
}

function renderBadge({ isExpired, isDefault }) {
	if (isExpired) {
		return <Badge label="Expired" tone="danger" icon="alert-circle" />;
	}
	return isDefault && <Badge label="Default" tone="overlay" icon="star" />;
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		actions: { flexDirection: "row", padding: spacing.xs },
	});
}
