import { create } from "zustand";

/**
 * @typedef {object} Toast
 * @property {string} title
 * @property {string} [message]
 * @property {import("../constants/theme").ToneName} [tone] Defaults to "info".
 * @property {() => void} [onPress]
 */

export const useToastStore = create(() => ({
	/** @type {Toast | null} */
	toast: null,
}));

/**
 * Shows toast in ToastHost, replacing the visible one.
 *
 * @param {Toast} toast
 */
export function showToast({ tone = "info", ...toast }) {
	useToastStore.setState({ toast: { ...toast, tone } });
}

export function dismissToast() {
	useToastStore.setState({ toast: null });
}
