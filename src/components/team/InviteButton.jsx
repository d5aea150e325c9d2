import { useState } from "react";

import Button from "../ui/Button";
import InviteSheet from "./InviteSheet";

/**
 * Opens InviteSheet. Other props go to Button.
 *
 * @param {{team: import("../../services/api/schema").TeamResponse}} props
 */
export default function InviteButton({ team, ...buttonProps }) {
	const [isSheetVisible, setIsSheetVisible] = useState(false);

	return (
		<>
			<Button
				variant="secondary"
				size="small"
				icon="person-add"
				label="Invite"
				aria-label={`Invite to ${team.name}`}
				onPress={() => setIsSheetVisible(true)}
				{...buttonProps}
			/>
			<InviteSheet
				team={team}
				isVisible={isSheetVisible}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}
