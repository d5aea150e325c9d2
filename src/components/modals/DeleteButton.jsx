import { useState } from "react";

import Button from "../ui/Button";
import MutationDialog from "./MutationDialog";

/** A button that runs a delete mutation after confirmation. Other props go to MutationDialog. */
export default function DeleteButton({ label, ...dialogProps }) {
	const [isDialogVisible, setIsDialogVisible] = useState(false);

	return (
		<>
			<Button
				label={label}
				icon="trash-outline"
				variant="dangerText"
				requiresConnection
				onPress={() => setIsDialogVisible(true)}
			/>
			<MutationDialog
				isVisible={isDialogVisible}
				isDestructive
				confirmLabel="Delete"
				onClose={() => setIsDialogVisible(false)}
				{...dialogProps}
			/>
		</>
	);
}
