import {
	usePushPermissionQuery,
	useRequestPushPermissionMutation,
} from "../../hooks/usePushPermission";
import { openAppSettings } from "../../services/appSettings";
import { showErrorToast } from "../../services/showErrorToast";
import Banner from "../ui/Banner";

/**
 * Explains the push permission before the system asks for it.
 *
 * @param {object} props
 * @param {boolean} props.isQueueEmpty A refusal is mentioned only while no entry needs the space.
 */
export default function QueuePushPrompt({ isQueueEmpty }) {
	const { data: permission } = usePushPermissionQuery();
	const requestMutation = useRequestPushPermissionMutation();

	function requestPermission() {
		requestMutation.mutate(undefined, {
			onError: (error) => showErrorToast("Couldn't turn on notifications", error),
		});
	}

	if (permission === "undetermined") {
		return (
			<Banner
				icon="notifications"
				message="Get notified of orders while Swingby is closed."
				actionLabel="Turn on"
				onAction={requestPermission}
			/>
		);
	}
	if (permission === "refused" && isQueueEmpty) {
		return (
			<Banner
				tone="accent"
				icon="notifications-off"
				message="Notifications are blocked, so you'll miss orders while Swingby is closed."
				actionLabel="Allow"
				onAction={() => openAppSettings("notifications")}
			/>
		);
	}
	return null;
}
