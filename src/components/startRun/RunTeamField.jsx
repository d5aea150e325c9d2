import { useState } from "react";
import { useController } from "react-hook-form";

import { formatTeamSize } from "../../utils/teamMessages";
import CreateTeamSheet from "../team/CreateTeamSheet";
import InviteSheet from "../team/InviteSheet";
import Banner from "../ui/Banner";
import FieldError from "../ui/FieldError";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import OptionRow from "../ui/OptionRow";

/**
 * Edits the `teamId` field of StartRunForm.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {import("../../services/api/schema").TeamResponse[]} props.teams
 */
export default function RunTeamField({ control, teams }) {
	const {
		field: { value: teamId, onChange },
		fieldState,
	} = useController({
		control,
		name: "teamId",
		// The user can be removed from the selected team while the form is open.
		rules: {
			validate: (value) => teams.some(({ id }) => id === value) || "Choose which team it's for",
		},
	});
	const [visibleSheet, setVisibleSheet] = useState(null);
	const selectedTeam = teams.find(({ id }) => id === teamId);
	const closeSheet = () => setVisibleSheet(null);

	return (
		<>
			{teams.length === 0 ? (
				<ListCard isHighlighted>
					<ListRow
						icon="add-circle-outline"
						title="Create a team"
						subtitle="Name it, then invite your colleagues"
						onPress={() => setVisibleSheet("create")}
					/>
				</ListCard>
			) : (
				<ListCard role="radiogroup" aria-label="Team">
					{teams.map((team) => (
						<OptionRow
							key={team.id}
							label={team.name}
							description={formatTeamSize(team)}
							isSelected={team === selectedTeam}
							onPress={() => onChange(team.id)}
						/>
					))}
				</ListCard>
			)}
			<FieldError message={selectedTeam ? undefined : fieldState.error?.message} />
			{selectedTeam?.memberCount === 1 && (
				<Banner
					message="Nobody else is in this team yet."
					actionLabel="Invite"
					onAction={() => setVisibleSheet("invite")}
				/>
			)}
			{selectedTeam && (
				<InviteSheet
					team={selectedTeam}
					isVisible={visibleSheet === "invite"}
					onClose={closeSheet}
				/>
			)}
			<CreateTeamSheet
				isVisible={visibleSheet === "create"}
				onCreated={(team) => onChange(team.id)}
				onClose={closeSheet}
			/>
		</>
	);
}
