import { useState } from "react";

import { useStaffQuery } from "../../hooks/useStaff";
import Button from "../ui/Button";
import CardListSkeleton from "../ui/CardListSkeleton";
import EmptyStateView from "../ui/EmptyStateView";
import QueryBoundary from "../ui/QueryBoundary";
import Screen from "../ui/Screen";
import InviteStaffSheet from "./InviteStaffSheet";
import StaffInvitationSection from "./StaffInvitationSection";
import StaffMemberSection from "./StaffMemberSection";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function StaffDirectory({ restaurant }) {
	const staffQuery = useStaffQuery(restaurant.id);
	const [isSheetVisible, setIsSheetVisible] = useState(false);

	return (
		<Screen
			title="Staff"
			overline={restaurant.name}
			footer={
				<Button icon="person-add" label="Invite someone" onPress={() => setIsSheetVisible(true)} />
			}
		>
			<QueryBoundary query={staffQuery} skeleton={<CardListSkeleton cardHeight={64} />}>
				{({ items: members, invitations }) => (
					<>
						<StaffMemberSection restaurant={restaurant} members={members} />
						<StaffInvitationSection restaurant={restaurant} invitations={invitations} />
						{members.length === 1 && invitations.length === 0 && (
							<EmptyStateView
								illustration="handshake"
								title="Just you so far"
								message="Invite the people at your counter, so they can take orders on their own phones."
							/>
						)}
					</>
				)}
			</QueryBoundary>
			<InviteStaffSheet
				restaurantId={restaurant.id}
				isVisible={isSheetVisible}
				onClose={() => setIsSheetVisible(false)}
			/>
		</Screen>
	);
}
