import { usePauseOrdersMutation } from "../../hooks/useOrderPause";
import DurationSheet from "./DurationSheet";

const PAUSE_OPTIONS = [
	{ minutes: 15, label: "15 minutes" },
	{ minutes: 30, label: "30 minutes" },
	{ minutes: 60, label: "60 minutes" },
	{ minutes: null, label: "Rest of the day" },
];

/**
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export default function PauseOrdersSheet({ restaurantId, isVisible, onClose }) {
	const pauseMutation = usePauseOrdersMutation(restaurantId);

	return (
		<DurationSheet
			isVisible={isVisible}
			title="Pause new orders"
			description="Your current orders stay in the queue. You can resume early at any time."
			options={PAUSE_OPTIONS}
			mutation={pauseMutation}
			onSelect={(minutes) => pauseMutation.mutate({ minutes }, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}
