import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useDeletionNoticeStore } from "../../stores/useDeletionNoticeStore";
import Button from "../ui/Button";
import EmptyStateView from "../ui/EmptyStateView";
import Screen from "../ui/Screen";

const TITLE = "We're deleting your data";

export default function DeletionNotice() {
	const dismissNotice = useDeletionNoticeStore((state) => state.dismissNotice);
	useAnnouncement(TITLE);

	return (
		<Screen headerVariant="none" footer={<Button label="Done" onPress={dismissNotice} />}>
			<EmptyStateView
				illustration="envelope"
				title={TITLE}
				message="You're signed out on every phone. We'll send one last e-mail when it's done, within 30 days. After that, you're welcome to sign up again."
			/>
		</Screen>
	);
}
