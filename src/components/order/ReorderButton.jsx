import { useReorder } from "../../hooks/useReorder";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/**
 * Reorders a past order. Other props go to Button.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").OrderResponse} props.order
 */
export default function ReorderButton({ order, ...buttonProps }) {
	const { startReorder, isPending, dialogProps } = useReorder();

	return (
		<>
			<Button
				label="Reorder"
				icon="repeat"
				requiresConnection
				isLoading={isPending}
				onPress={() => startReorder(order)}
				{...buttonProps}
			/>
			{dialogProps && <ConfirmDialog {...dialogProps} />}
		</>
	);
}
