import * as Haptics from "expo-haptics";

// Haptics are supplementary, so a device without them must not fail the calling action.
function ignoreError() {}

/** For a changed selection: a segment, an option or a quantity. */
export function playSelectionHaptic() {
	Haptics.selectionAsync().catch(ignoreError);
}

/** For a minor completed action, such as adding to the cart. */
export function playImpactHaptic() {
	Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
}

/** For a major completed action, such as a payment or an order becoming ready. */
export function playSuccessHaptic() {
	Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

/** For a refused action, such as a declined card or an invalid code. */
export function playErrorHaptic() {
	Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError);
}
