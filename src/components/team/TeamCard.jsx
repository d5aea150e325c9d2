import { useNavigation } from "@react-navigation/native";

import { formatTeamSize } from "../../utils/teamMessages";
import Avatar from "../ui/Avatar";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/** @param {{team: import("../../services/api/schema").TeamResponse}} props */
export default function TeamCard({ team }) {
	const navigation = useNavigation();
	const sizeLabel = formatTeamSize(team);

	return (
		<ListCard>
			<ListRow
				leading={<Avatar name={team.name} size={48} />}
				title={team.name}
				subtitle={team.isOwner ? `${sizeLabel} · You're the owner` : sizeLabel}
				onPress={() => navigation.navigate("Team", { teamId: team.id })}
			/>
		</ListCard>
	);
}
