import { Fragment, useState } from "react";

import { useAccountQuery } from "../../hooks/useAccount";
import { useRemoveStaffMutation } from "../../hooks/useStaff";
import { formatPersonCount } from "../../utils/formatCount";
import MutationDialog from "../modals/MutationDialog";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

const ROLE_GROUPS = [
	{ isOwner: true, groupTitle: "Owners" },
	{ isOwner: false, groupTitle: "Staff" },
];

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {import("../../services/api/schema").StaffMemberResponse[]} props.members
 */
export default function StaffMemberSection({ restaurant, members }) {
	const { data: account } = useAccountQuery();
	const removeMutation = useRemoveStaffMutation(restaurant.id);
	// Kept after the dialog closes, so that the name stays during the exit animation.
	const [activeMember, setActiveMember] = useState(null);
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	function confirmRemoval(member) {
		setActiveMember(member);
		setIsDialogVisible(true);
	}

	function renderMember(member) {
		return (
			<ListRow
				key={member.userId}
				leading={<Avatar name={member.displayName} size={40} />}
				title={member.displayName}
				subtitle={member.email}
				subtitleLineCount={1}
				trailing={
					member.userId === account.id ? (
						<Badge label="You" />
					) : (
						<IconButton
							icon="remove-circle-outline"
							color="textSecondary"
							label={`Remove ${member.displayName}`}
							onPress={() => confirmRemoval(member)}
						/>
					)
				}
			/>
		);
	}

	function renderRoleGroup({ isOwner, groupTitle }) {
		const roleMembers = members.filter((member) => member.isOwner === isOwner);
		if (roleMembers.length === 0) {
			return null;
		}
		return (
			<Fragment key={groupTitle}>
				<SectionHeader title={groupTitle} caption={formatPersonCount(roleMembers.length)} />
				<ListCard aria-label={groupTitle} role="group">
					{roleMembers.map(renderMember)}
				</ListCard>
			</Fragment>
		);
	}

	return (
		<>
			{ROLE_GROUPS.map(renderRoleGroup)}
			{activeMember && (
				<MutationDialog
					isVisible={isDialogVisible}
					isDestructive
					title={`Remove ${activeMember.displayName}?`}
					message={`They lose access to ${restaurant.name} straight away, and keep their own Swingby account.`}
					confirmLabel="Remove"
					mutation={removeMutation}
					variables={activeMember.userId}
					successTitle={`${activeMember.displayName} was removed`}
					onClose={() => setIsDialogVisible(false)}
				/>
			)}
		</>
	);
}
