import { NOTIFICATION_CATEGORIES } from "../../constants/notificationCategories";
import { useAccountQuery } from "../../hooks/useAccount";
import { usePushPermissionQuery } from "../../hooks/usePushPermission";
import NotificationSwitch from "../account/NotificationSwitch";
import PushPermissionCard from "../order/PushPermissionCard";
import ListCard from "../ui/ListCard";
import NoticeCard from "../ui/NoticeCard";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";

export default function NotificationSettingsScreen() {
	const isPermissionGranted = usePushPermissionQuery().data === "granted";
	const isStaff = useAccountQuery().data.role === "staff";
	const categories = NOTIFICATION_CATEGORIES.filter(({ isStaffOnly }) => isStaff || !isStaffOnly);

	return (
		<Screen title="Notifications">
			{isPermissionGranted ? (
				<NoticeCard
					illustration="bell"
					title="Notifications are on"
					message="We can reach you even when Swingby is closed."
				/>
			) : (
				<PushPermissionCard
					title="Not turned on yet"
					refusedMessage="You won't get any until you allow them in your phone's Settings."
				/>
			)}
			<SectionHeader title="What we send" />
			<ListCard>
				{categories.map((category) => (
					<NotificationSwitch key={category.key} category={category} />
				))}
			</ListCard>
		</Screen>
	);
}
