import { useController } from "react-hook-form";

import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Stepper from "../ui/Stepper";
import SwitchRow from "../ui/SwitchRow";

const DEFAULT_SLOT_CAPACITY = 5;
const MAX_SLOT_CAPACITY = 1000;

export default function CapacityFields({ control }) {
	const { field } = useController({ control, name: "slotCapacity" });
	const hasLimit = field.value !== null;

	return (
		<ListCard>
			<SwitchRow
				title="Limit orders per slot"
				subtitle="When a pickup time is full, customers choose another."
				value={hasLimit}
				onChange={(isEnabled) => field.onChange(isEnabled ? DEFAULT_SLOT_CAPACITY : null)}
			/>
			{hasLimit && (
				<ListRow
					title="Orders per slot"
					trailing={
						<Stepper
							label="orders per slot"
							max={MAX_SLOT_CAPACITY}
							value={field.value}
							onChange={field.onChange}
						/>
					}
				/>
			)}
		</ListCard>
	);
}
