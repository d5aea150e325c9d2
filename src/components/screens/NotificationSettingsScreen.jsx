import { NOTIFICATION_CATEGORIES } from "../../constants/notificationCategories";
import { useAccountQuery } from "../../hooks/useAccount";
import { usePushPermissionQuery } from "../../hooks/usePushPermission";
import NotificationSwitch from "../account/NotificationSwitch";
import PushPermissionStatus from "../account/PushPermissionStatus";
import ListCard from "../ui/ListCard";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import Skeleton from "../ui/Skeleton";

export default function NotificationSettingsScreen() {
	const permissionQuery = usePushPermissionQuery();
	const isStaff = useAccountQuery().data.role === "staff";
	const categories = NOTIFICATION_CATEGORIES.filter(({ isStaffOnly }) => isStaff || !isStaffOnly);

	return (
		<Screen title="Notifications">
			<QueryBoundary query={permissionQuery} skeleton={<Skeleton height={84} radius="card" />}>
				{(permission) => <PushPermissionStatus permission={permission} />}
			</QueryBoundary>
			<SectionHeader title="What we send" />
			<ListCard>
				{categories.map((category) => (
					<NotificationSwitch key={category.key} category={category} />
				))}
			</ListCard>
		</Screen>
	);
}
