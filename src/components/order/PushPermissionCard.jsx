import {
	usePushPermissionQuery,
	useRequestPushPermissionMutation,
} from "../../hooks/usePushPermission";
import { openAppSettings } from "../../services/appSettings";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Button from "../ui/Button";
import FieldError from "../ui/FieldError";
import NoticeCard from "../ui/NoticeCard";

/**
 * Explains and requests the push permission. Renders nothing once it is granted.
 *
 * @param {object} props
 * @param {string} [props.title] Shown with message until the user has answered the system's prompt.
 * @param {string} [props.message]
 * @param {string} [props.refusedMessage]
 */
export default function PushPermissionCard({
	title = "Know the moment it's ready",
	message = "Allow notifications and we'll tell you when to swing by.",
	refusedMessage = "Keep Swingby open and we'll tell you here when it's ready, or turn them on in Settings.",
}) {
	const { data: permission } = usePushPermissionQuery();
	const requestMutation = useRequestPushPermissionMutation();

	if (permission === "undetermined") {
		return (
			<NoticeCard illustration="bell" title={title} message={message}>
				<FieldError message={requestMutation.error && getErrorMessage(requestMutation.error)} />
				<Button
					label="Turn on notifications"
					variant="secondary"
					size="small"
					isLoading={requestMutation.isPending}
					onPress={() => requestMutation.mutate()}
				/>
			</NoticeCard>
		);
	}
	if (permission === "refused") {
		return (
			<NoticeCard illustration="bell" title="Notifications are off" message={refusedMessage}>
				<Button
					label="Open Settings"
					variant="secondary"
					size="small"
					onPress={() => openAppSettings("notifications")}
				/>
			</NoticeCard>
		);
	}
	return null;
}
