import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import InvitePanel from "./InvitePanel";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").TeamResponse} props.team
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function InviteSheet({ team, isVisible, onClose }) {
	return (
		<BottomSheet isVisible={isVisible} title="Invite colleagues" onClose={onClose}>
			<AppText color="textSecondary">{`Anyone with this code can join ${team.name}.`}</AppText>
			<InvitePanel team={team} />
		</BottomSheet>
	);
}
