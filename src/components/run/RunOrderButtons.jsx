import { useNavigation } from "@react-navigation/native";

import { useRunCartLines } from "../../hooks/useRunCartLines";
import { useRunOrdering } from "../../hooks/useRunOrdering";
import { formatItemCount } from "../../utils/orderLines";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/**
 * Starts the user's order in run, from the menu or from their last order at its restaurant, or
 * resumes the one that is in the cart.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RunResponse} props.run
 * @param {"primary" | "secondary"} props.variant For the first button.
 */
export default function RunOrderButtons({ run, variant }) {
	const navigation = useNavigation();
	const cartLines = useRunCartLines(run.id);

	if (cartLines.length > 0) {
		return (
			<Button
				label="Finish my order"
				trailingLabel={formatItemCount(cartLines)}
				variant={variant}
				onPress={() => navigation.navigate("Checkout", undefined, { pop: true })}
			/>
		);
	}
	return (
		<>
			<OrderingButton
				run={run}
				actionName="openMenu"
				label="Choose my food"
				icon="restaurant-outline"
				variant={variant}
			/>
			{run.lastOrderId && (
				<OrderingButton
					run={run}
					actionName="addLastOrder"
					label="Add my last order"
					icon="repeat"
					variant="secondary"
				/>
			)}
		</>
	);
}

function OrderingButton({ run, actionName, ...buttonProps }) {
	const ordering = useRunOrdering(run);

	return (
		<>
			<Button
				requiresConnection
				isLoading={ordering.isPending}
				onPress={ordering[actionName]}
				{...buttonProps}
			/>
			{ordering.dialogProps && <ConfirmDialog {...ordering.dialogProps} />}
		</>
	);
}
