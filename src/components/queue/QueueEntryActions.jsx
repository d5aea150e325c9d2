import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
	useAcceptOrderMutation,
	useMarkOrderCollectedMutation,
	useMarkOrderReadyMutation,
} from "../../hooks/useMerchantQueue";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showTransitionError } from "../../services/showTransitionError";
import { playImpactHaptic } from "../../utils/haptics";
import { formatTargetName } from "../../utils/queueMessages";
import { getTransitionVariables, isPartlyAccepted } from "../../utils/queueRuns";
import Button from "../ui/Button";
import PrepMinutesStepper from "./PrepMinutesStepper";

/**
 * The controls that move entry to its next state.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry} props.entry
 * @param {number} props.defaultPrepMinutes
 * @param {(entry: object) => void} props.onReject
 * @param {(entry: object) => void} props.onDelay
 */
export default function QueueEntryActions({ entry, defaultPrepMinutes, onReject, onDelay }) {
	const styles = useThemedStyles(createStyleSheet);
	const [prepMinutes, setPrepMinutes] = useState(defaultPrepMinutes);
	const acceptMutation = useAcceptOrderMutation();
	const readyMutation = useMarkOrderReadyMutation();
	const collectMutation = useMarkOrderCollectedMutation();

	if (entry.state === "accepted") {
		return (
			<View style={styles.actions}>
				<TransitionButton
					entry={entry}
					label="Mark ready"
					icon="notifications"
					mutation={readyMutation}
					style={styles.primaryButton}
				/>
				<Button
					label="Add time"
					aria-label={`Add time, ${formatTargetName(entry)}`}
					variant="secondary"
					size="small"
					disabled={readyMutation.isPending}
					requiresConnection
					onPress={() => onDelay(entry)}
					style={styles.secondaryButton}
				/>
			</View>
		);
	}
	if (entry.state === "ready") {
		return (
			<TransitionButton
				entry={entry}
				label="Mark collected"
				icon="bag-check"
				mutation={collectMutation}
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
					entry={entry}
					label={getAcceptLabel(entry)}
					mutation={acceptMutation}
					variables={{ prepMinutes }}
					style={styles.primaryButton}
				/>
				<Button
					label="Reject"
					aria-label={`Reject, ${formatTargetName(entry)}`}
					variant="dangerText"
					size="small"
					disabled={acceptMutation.isPending}
					requiresConnection
					onPress={() => onReject(entry)}
				/>
			</View>
		</View>
	);
}

function getAcceptLabel(entry) {
	if (!entry.runId) {
		return "Accept";
	}
	return isPartlyAccepted(entry) ? "Accept the rest" : "Accept all";
}

function TransitionButton({ entry, label, mutation, variables, ...buttonProps }) {
	// A live event can unmount the card before the response arrives, which cancels mutate's callbacks.
	async function sendTransition() {
		try {
			await mutation.mutateAsync({ ...getTransitionVariables(entry), ...variables });
			playImpactHaptic();
		} catch (error) {
			showTransitionError(entry, error);
		}
	}

	return (
		<Button
			label={label}
			aria-label={`${label}, ${formatTargetName(entry)}`}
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
		buttons: { flexDirection: "row", flexGrow: 8, gap: spacing.xs },
		primaryButton: { flexGrow: 2, paddingHorizontal: spacing.sm },
		secondaryButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
	});
}
