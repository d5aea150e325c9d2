import { View } from "react-native";

import { describeBonus } from "../../utils/perkMessages";
import Badge from "../ui/Badge";

/** @param {{bonusPercent: number}} props */
export default function BonusBadge({ bonusPercent }) {
	return (
		<View role="img" aria-label={describeBonus(bonusPercent)}>
			<Badge tone="perk" icon="briefcase" label={`+${bonusPercent}%`} />
		</View>
	);
}
