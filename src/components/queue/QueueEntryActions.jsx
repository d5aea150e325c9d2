import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
	useAcceptOrderMutation,
	useMarkOrderCollectedMutation,
	useMarkOrderReadyMutation,
} from "../../hooks/useMerchantQueue";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playImpactHaptic } from "../../utils/haptics";
import Button from "../ui/Button";
import PrepMinutesStepper from "./PrepMinutesStepper";

/**
 * The controls that move entry to its next state.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.entry
 * @param {number} props.defaultPrepMinutes
 * @param {(entry: object) => void} props.onReject
 * @param {(entry: object, error: Error) => void} props.onTransitionError
 */
export default function QueueEntryActions({
	entry,
	defaultPrepMinutes,
	onReject,
	onTransitionError,
}) {
	const styles = useThemedStyles(createStyleSheet);
	const [prepMinutes, setPrepMinutes] = useState(defaultPrepMinutes);
	const acceptMutation = useAcceptOrderMutation();
	const readyMutation = useMarkOrderReadyMutation();
	const collectMutation = useMarkOrderCollectedMutation();
	const transitionProps = { entry, onError: onTransitionError };

	if (entry.state === "accepted") {
		return (
			<TransitionButton
				label="Mark ready"
				icon="notifications"
				mutation={readyMutation}
				{...transitionProps}
			/>
		);
	}
	if (entry.state === "ready") {
		return (
			<TransitionButton
				label="Mark collected"
				icon="bag-check"
				mutation={collectMutation}
				{...transitionProps}
			/>
		);
	}
	return (
		<View style={styles.actions}>
			<View style={styles.stepper}>
				<PrepMinutesStepper
					value={prepMinutes}
					onChange={setPrepMinutes}
					disabled={acceptMutation.isPending}
				/>
			</View>
			<View style={styles.buttons}>
				<TransitionButton
					label="Accept"
					mutation={acceptMutation}
					variables={{ prepMinutes }}
					style={styles.acceptButton}
					{...transitionProps}
				/>
				<Button
					label="Reject"
					aria-label={`Reject, order ${entry.pickupCode}`}
					variant="danger"
					size="small"
					disabled={acceptMutation.isPending}
					requiresConnection
					onPress={() => onReject(entry)}
					style={styles.rejectButton}
				/>
			</View>
		</View>
	);
}

function TransitionButton({ entry, label, mutation, variables, onError, ...buttonProps }) {
	// A live event can unmount the card before the response arrives, which cancels mutate's callbacks.
	async function sendTransition() {
		try {
			await mutation.mutateAsync({ orderId: entry.id, ...variables });
			playImpactHaptic();
		} catch (error) {
			onError(entry, error);
		}
	}

	return (
		<Button
			label={label}
			aria-label={`${label}, order ${entry.pickupCode}`}
			size="small"
			isLoading={mutation.isPending}
			requiresConnection
			onPress={sendTransition}
			{...buttonProps}
		/>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		// With large text, the buttons wrap below the stepper together.
		actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
		stepper: { flexGrow: 1 },
		buttons: { flexDirection: "row", flexGrow: 8, gap: spacing.sm },
		acceptButton: { flexGrow: 2, paddingHorizontal: spacing.sm },
		rejectButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
	});
}
