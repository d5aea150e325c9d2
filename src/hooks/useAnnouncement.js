import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Announces message to screen readers whenever it changes. iOS has no live regions.
 *
 * @param {string | null | undefined} message
 */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}
