import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * Intercepts every way of leaving the screen while `hasUnsavedInput` is true.
 *
 * @param {boolean} hasUnsavedInput
 * @returns `dialogProps` for a ConfirmDialog, and `goBackWithoutConfirmation` for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedInput) {
	const navigation = useNavigation();
	const isBypassedRef = useRef(false);
	const [pendingAction, setPendingAction] = useState(null);

	usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
		if (isBypassedRef.current) {
			navigation.dispatch(action);
		} else {
			setPendingAction(action);
		}
	});

	return {
		dialogProps: {
			isVisible: pendingAction !== null,
			onCancel: () => setPendingAction(null),
			onConfirm() {
				setPendingAction(null);
				navigation.dispatch(pendingAction);
			},
		},
		goBackWithoutConfirmation() {
			isBypassedRef.current = true;
			navigation.goBack();
		},
	};
}
