import { useController } from "react-hook-form";

import AppText from "../ui/AppText";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import PresetStepperCard from "../ui/PresetStepperCard";
import SectionHeader from "../ui/SectionHeader";
import SwitchRow from "../ui/SwitchRow";

const DEFAULT_SLOT_CAPACITY = 5;
const MAX_SLOT_CAPACITY = 1000;
const PRESETS = [3, DEFAULT_SLOT_CAPACITY, 10, 20, 40].map((value) => ({
	value,
	label: `${value}`,
}));

export default function CapacityFields({ control }) {
	const { field } = useController({ control, name: "slotCapacity" });
	const hasLimit = field.value !== null;

	return (
		<>
			<ListCard>
				<SwitchRow
					title="Limit orders per slot"
					subtitle="Spreads out your rush"
					value={hasLimit}
					onChange={(isEnabled) => field.onChange(isEnabled ? DEFAULT_SLOT_CAPACITY : null)}
				/>
			</ListCard>
			{hasLimit && (
				<PresetStepperCard
					label="orders per slot"
					max={MAX_SLOT_CAPACITY}
					presets={PRESETS}
					presetsLabel="Common limits"
					value={field.value}
					onChange={field.onChange}
				>
					<AppText variant="bodyStrong">Every 15 minutes</AppText>
				</PresetStepperCard>
			)}
			<SectionHeader title="When a slot is full" />
			<ListCard>
				<ListRow
					leading={<Illustration name="alarm-clock" />}
					title="Customers get a later time"
					subtitle="ASAP moves to the first free slot"
				/>
				<ListRow
					leading={<Illustration name="running-shoe" />}
					title="Team runs still come in"
					subtitle="The limit never turns one away"
				/>
			</ListCard>
		</>
	);
}
