import { useController } from "react-hook-form";

import FormPriceField from "../ui/FormPriceField";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Stepper from "../ui/Stepper";
import SwitchRow from "../ui/SwitchRow";

const MAX_STAMP_COUNT = 20;

export default function RewardFields({ control }) {
	const { field: loyaltyField } = useController({ control, name: "loyaltyEnabled" });
	const { field: stampsField } = useController({ control, name: "stampsForReward" });
	const { field: pointsField } = useController({ control, name: "acceptsPoints" });

	return (
		<>
			<ListCard>
				<SwitchRow
					icon="ribbon-outline"
					title="Offer a stamp card"
					subtitle="Customers get a stamp when they collect."
					value={loyaltyField.value}
					onChange={loyaltyField.onChange}
				/>
				{loyaltyField.value && (
					<ListRow
						title="Stamps for a reward"
						trailing={
							<Stepper
								label="stamps"
								max={MAX_STAMP_COUNT}
								value={stampsField.value}
								onChange={stampsField.onChange}
							/>
						}
					/>
				)}
			</ListCard>
			{loyaltyField.value && (
				<FormPriceField
					control={control}
					name="rewardValueCents"
					label="Reward value"
					hint="The most that a full card takes off an order."
				/>
			)}
			<ListCard>
				<SwitchRow
					icon="sparkles-outline"
					title="Accept Swingby points"
					subtitle="Customers can spend their points with you."
					value={pointsField.value}
					onChange={pointsField.onChange}
				/>
			</ListCard>
		</>
	);
}
