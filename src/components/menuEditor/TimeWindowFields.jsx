import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import FieldError from "../ui/FieldError";
import ListCard from "../ui/ListCard";
import SwitchRow from "../ui/SwitchRow";
import TimeField from "../ui/TimeField";

const END_TIME_RULES = {
	validate: (endTime, { hasTimeWindow, startTime }) =>
		!hasTimeWindow || endTime !== startTime || "Choose two different times",
};

export default function TimeWindowFields({ control }) {
	const styles = useThemedStyles(createStyleSheet);
	const { field: switchField } = useController({ control, name: "hasTimeWindow" });
	const { field: startField } = useController({
		control,
		name: "startTime",
		rules: { deps: "endTime" },
	});
	const { field: endField, fieldState } = useController({
		control,
		name: "endTime",
		rules: END_TIME_RULES,
	});

	return (
		<ListCard>
			<SwitchRow
				icon="time-outline"
				title="Only at certain times"
				subtitle="Such as breakfast or a lunch special"
				value={switchField.value}
				onChange={switchField.onChange}
			/>
			{switchField.value && (
				<View style={styles.fields}>
					<View style={styles.times}>
						<TimeField
							label="From"
							value={startField.value}
							onChange={startField.onChange}
							style={styles.time}
						/>
						<TimeField
							label="Until"
							value={endField.value}
							onChange={endField.onChange}
							style={styles.time}
						/>
					</View>
					<FieldError message={fieldState.error?.message} />
				</View>
			)}
		</ListCard>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		fields: { gap: spacing.sm, paddingVertical: spacing.lg },
		times: { flexDirection: "row", gap: spacing.md },
		time: { flex: 1 },
	});
}
