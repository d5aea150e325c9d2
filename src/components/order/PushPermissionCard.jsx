import { StyleSheet, View } from "react-native";

import {
	usePushPermissionQuery,
	useRequestPushPermissionMutation,
} from "../../hooks/usePushPermission";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { openAppSettings } from "../../services/appSettings";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Button from "../ui/Button";
import Card from "../ui/Card";
import FieldError from "../ui/FieldError";
import Illustration from "../ui/Illustration";
import ListRow from "../ui/ListRow";

/** Explains and requests the push permission. Renders nothing once it is granted. */
export default function PushPermissionCard() {
	const { data: permission } = usePushPermissionQuery();
	const requestMutation = useRequestPushPermissionMutation();

	if (permission === "undetermined") {
		return (
			<PermissionPrompt
				title="Know the moment it's ready"
				message="Allow notifications and we'll tell you when to swing by."
			>
				<FieldError message={requestMutation.error && getErrorMessage(requestMutation.error)} />
				<Button
					label="Turn on notifications"
					variant="secondary"
					size="small"
					isLoading={requestMutation.isPending}
					onPress={() => requestMutation.mutate()}
				/>
			</PermissionPrompt>
		);
	}
	if (permission === "refused") {
		return (
			<PermissionPrompt
				title="Notifications are off"
				message="Keep Swingby open and we'll tell you here when it's ready, or turn them on in Settings."
			>
				<Button
					label="Open Settings"
					variant="secondary"
					size="small"
					onPress={() => openAppSettings("notifications")}
				/>
			</PermissionPrompt>
		);
	}
	return null;
}

function PermissionPrompt({ title, message, children }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<Card style={styles.card}>
			<ListRow title={title} subtitle={message} leading={<Illustration name="bell" />} />
			<View style={styles.actions}>{children}</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { paddingTop: spacing.xs },
		actions: { gap: spacing.sm },
	});
}
