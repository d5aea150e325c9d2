import { useController } from "react-hook-form";

import AppText from "../ui/AppText";
import PresetStepperCard from "../ui/PresetStepperCard";

const MAX_BONUS_PERCENT = 100;
const PRESETS = [10, 20, 50].map((value) => ({ value, label: `${value}%` }));

/** Edits the `bonusPercent` field of IncentiveForm. */
export default function BonusPercentField({ control }) {
	const {
		field: { value: bonusPercent, onChange },
	} = useController({ control, name: "bonusPercent" });

	return (
		<PresetStepperCard
			label="bonus"
			unit="%"
			max={MAX_BONUS_PERCENT}
			presets={PRESETS}
			presetsLabel="Common bonuses"
			value={bonusPercent}
			onChange={onChange}
		>
			<AppText variant="bodyStrong">Bonus on credit</AppText>
		</PresetStepperCard>
	);
}
