import { useRequestPushPermissionMutation } from "../../hooks/usePushPermission";
import { openAppSettings } from "../../services/appSettings";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import AccountRow from "./AccountRow";

const PERMISSION_ROWS = {
	granted: {
		illustration: "check-mark-button",
		title: "Allowed on this phone",
		subtitle: "We can reach you even when Swingby is closed.",
	},
	undetermined: {
		illustration: "bell",
		title: "Not turned on yet",
		subtitle: "Allow notifications and we'll tell you when to swing by.",
	},
	refused: {
		illustration: "locked",
		title: "Blocked on this phone",
		subtitle: "You won't get any until you allow them in your phone's Settings.",
	},
};

/** @param {{permission: import("../../services/adapters/pushService").PushPermission}} props */
export default function PushPermissionStatus({ permission }) {
	const requestMutation = useRequestPushPermissionMutation();

	return (
		<>
			<ListCard>
				<AccountRow {...PERMISSION_ROWS[permission]} />
			</ListCard>
			{requestMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(requestMutation.error)} />
			)}
			{permission === "undetermined" && (
				<Button
					label="Turn on notifications"
					isLoading={requestMutation.isPending}
					onPress={() => requestMutation.mutate()}
				/>
			)}
			{permission === "refused" && (
				<Button label="Open Settings" onPress={() => openAppSettings("notifications")} />
			)}
		</>
	);
}
