import { useController } from "react-hook-form";

import FormPriceField from "../ui/FormPriceField";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Stepper from "../ui/Stepper";
import SwitchRow from "../ui/SwitchRow";
import StampCardPreview from "./StampCardPreview";

const MAX_STAMP_COUNT = 20;

export default function RewardFields({ control }) {
	const { field: loyaltyField } = useController({ control, name: "loyaltyEnabled" });
	const { field: stampsField } = useController({ control, name: "stampsForReward" });
	const { field: pointsField } = useController({ control, name: "acceptsPoints" });

	return (
		<>
			<ListCard>
				<SwitchRow
					title="Offer a stamp card"
					subtitle="A stamp for each collected order"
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
				<SwitchRow
					title="Accept Swingby points"
					subtitle="Customers trade them for a reward"
					value={pointsField.value}
					onChange={pointsField.onChange}
				/>
			</ListCard>
			{(loyaltyField.value || pointsField.value) && (
				<FormPriceField
					control={control}
					name="rewardValueCents"
					label="Reward value"
					hint="Taken off one order, at your cost."
				/>
			)}
			{loyaltyField.value && <StampCardPreview control={control} />}
		</>
	);
}
