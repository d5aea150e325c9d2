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
			description="The orders you already have stay in the queue. New ones start again when the time is up, or as soon as you resume."
			options={PAUSE_OPTIONS}
			mutation={pauseMutation}
			onSelect={(minutes) => pauseMutation.mutate({ minutes }, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}
