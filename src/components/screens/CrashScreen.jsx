import { useCrashRecoveryMutation } from "../../hooks/useCrashRecovery";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

/**
 * Replaces the root stack after a render error. Resetting remounts the stack at its first route.
 *
 * @param {import("react-error-boundary").FallbackProps} props
 */
export default function CrashScreen({ resetErrorBoundary }) {
	const recoveryMutation = useCrashRecoveryMutation();

	return (
		<Screen headerVariant="none">
			<EmptyStateView
				illustration="cooking"
				title="Something went wrong"
				message="Sorry about that. Your cart and your orders are safe."
				actionLabel="Start again"
				isActionLoading={recoveryMutation.isPending}
				onAction={() => recoveryMutation.mutate(undefined, { onSettled: resetErrorBoundary })}
			/>
		</Screen>
	);
}
