import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useIsOffline } from "../../hooks/useIsOffline";
import { getErrorMessage } from "../../utils/getErrorMessage";
import EmptyStateView from "./EmptyStateView";

/**
 * Fills its container with the user-facing text for error, or the offline text, and a retry button.
 *
 * @param {object} props
 * @param {unknown} props.error
 * @param {() => void} props.onRetry
 * @param {string} [props.title]
 * @param {boolean} [props.isRetrying]
 */
export default function ErrorStateView({ error, onRetry, title = "That didn't load", isRetrying }) {
	const isOffline = useIsOffline();

	return (
		<EmptyStateView
			illustration="satellite-antenna"
			title={isOffline ? "This needs a connection" : title}
			message={isOffline ? ERROR_MESSAGES.network_unreachable : getErrorMessage(error)}
			actionLabel="Try again"
			onAction={onRetry}
			isActionLoading={isRetrying}
		/>
	);
}
