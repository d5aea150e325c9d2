import SegmentedControl from "../ui/SegmentedControl";
import { QUEUE_SECTIONS } from "./queueSections";

/**
 * Selects an order state, and shows the number of entries in each.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").QueueEntry[]} props.entries
 * @param {keyof typeof QUEUE_SECTIONS} props.selectedState
 * @param {(state: string) => void} props.onChange
 */
export default function QueueTabs({ entries, selectedState, onChange }) {
	const options = Object.entries(QUEUE_SECTIONS).map(([state, { title }]) => {
		const entryCount = entries.filter((entry) => entry.state === state).length;
		return { value: state, label: `${title} ${entryCount}` };
	});

	return (
		<SegmentedControl
			label="Order status"
			options={options}
			value={selectedState}
			onChange={onChange}
		/>
	);
}
