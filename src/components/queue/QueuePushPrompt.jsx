import {
	usePushPermissionQuery,
	useRequestPushPermissionMutation,
} from "../../hooks/usePushPermission";
import { openAppSettings } from "../../services/appSettings";
import { showToast } from "../../stores/useToastStore";
import { getErrorMessage } from "../../utils/getErrorMessage";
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
			onError: (error) => showToast({ tone: "danger", title: getErrorMessage(error) }),
		});
	}

	if (permission === "undetermined") {
		return (
			<Banner
				icon="notifications"
				message="Get a notification for every new order, even when Swingby is closed."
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
				actionLabel="Allow them"
				onAction={() => openAppSettings("notifications")}
			/>
		);
	}
	return null;
}
