import { View } from "react-native";

import { useAccountQuery } from "../../hooks/useAccount";
import { useIsOffline } from "../../hooks/useIsOffline";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").TeamMemberResponse} props.member
 * @param {boolean} props.isRemovable
 * @param {() => void} props.onRemove
 */
export default function TeamMemberCard({ member, isRemovable, onRemove }) {
	const { data: account } = useAccountQuery();
	const isOffline = useIsOffline();
	const { userId, displayName, isOwner } = member;

	return (
		<ListCard>
			<ListRow
				leading={<Avatar name={displayName} size={44} />}
				title={displayName}
				subtitle={userId === account.id ? "You" : undefined}
				trailing={
					<View>
						{isOwner && <Badge tone="accent" icon="star" label="Owner" />}
						{isRemovable && (
							<IconButton
								icon="person-remove-outline"
								color="textSecondary"
								label={`Remove ${displayName}`}
								disabled={isOffline}
								onPress={onRemove}
							/>
						)}
					</View>
				}
			/>
		</ListCard>
	);
}
