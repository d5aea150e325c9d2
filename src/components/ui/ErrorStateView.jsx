import { getErrorMessage } from "../../utils/getErrorMessage";
import EmptyStateView from "./EmptyStateView";

/**
 * Fills its container with the user-facing text for error and a retry button.
 *
 * @param {object} props
 * @param {unknown} props.error
 * @param {() => void} props.onRetry
 * @param {string} [props.title]
 * @param {boolean} [props.isRetrying]
 */
export default function ErrorStateView({ error, onRetry, title = "That didn't load", isRetrying }) {
	return (
		<EmptyStateView
			illustration="satellite-antenna"
			title={title}
			message={getErrorMessage(error)}
			actionLabel="Try again"
			onAction={onRetry}
			isActionLoading={isRetrying}
		/>
	);
}
