import { useState } from "react";

import { useRunOrdering } from "../../hooks/useRunOrdering";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/**
 * Starts the user's order in run, from the menu or from their last order at its restaurant.
 *
 * @param {{run: import("../../services/api/schema").RunResponse}} props
 */
export default function RunOrderButtons({ run }) {
	const ordering = useRunOrdering(run);
	const [lastActionName, setLastActionName] = useState(null);

	function getActionProps(actionName) {
		return {
			requiresConnection: true,
			isLoading: ordering.isPending && actionName === lastActionName,
			disabled: ordering.isPending && actionName !== lastActionName,
			onPress() {
				setLastActionName(actionName);
				ordering[actionName]();
			},
		};
	}

	return (
		<>
			<Button
				label="Choose my food"
				icon="restaurant-outline"
				variant={run.isRunner ? "secondary" : "primary"}
				{...getActionProps("openMenu")}
			/>
			{run.lastOrderId && (
				<Button
					label="Add my last order"
					icon="repeat"
					variant="secondary"
					{...getActionProps("addLastOrder")}
				/>
			)}
			{ordering.dialogProps && <ConfirmDialog {...ordering.dialogProps} />}
		</>
	);
}
