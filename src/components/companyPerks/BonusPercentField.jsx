import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Stepper from "../ui/Stepper";

const MAX_BONUS_PERCENT = 100;
const PRESET_PERCENTS = [10, 20, 50, MAX_BONUS_PERCENT];

/** Edits the `bonusPercent` field of IncentiveForm. */
export default function BonusPercentField({ control }) {
	const styles = useThemedStyles(createStyleSheet);
	const {
		field: { value: bonusPercent, onChange },
	} = useController({ control, name: "bonusPercent" });

	return (
		<Card style={styles.card}>
			<View style={styles.row}>
				<AppText variant="bodyStrong">Bonus on credit</AppText>
				<Stepper
					label="bonus"
					unit="%"
					max={MAX_BONUS_PERCENT}
					value={bonusPercent}
					onChange={onChange}
				/>
			</View>
			<View role="radiogroup" aria-label="Common bonuses" style={styles.row}>
				{PRESET_PERCENTS.map((percent) => (
					<Chip
						key={percent}
						role="radio"
						label={`${percent}%`}
						isSelected={percent === bonusPercent}
						onPress={() => onChange(percent)}
					/>
				))}
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.sm, paddingBottom: spacing.md },
		row: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "space-between",
		},
	});
}
