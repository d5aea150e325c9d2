import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

/**
 * Replaces the root stack after a render error. Resetting remounts the stack at its first route.
 *
 * @param {import("react-error-boundary").FallbackProps} props
 */
export default function CrashScreen({ resetErrorBoundary }) {
	return (
		<Screen headerVariant="none">
			<EmptyStateView
				illustration="satellite-antenna"
				title="Something went wrong"
				message="Sorry about that. Your cart and your orders are safe."
				actionLabel="Start again"
				onAction={resetErrorBoundary}
			/>
		</Screen>
	);
}
