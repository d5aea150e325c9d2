import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getErrorMessage } from "../../utils/getErrorMessage";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import OfflineBanner from "../ui/OfflineBanner";

/**
 * A sheet in which one press submits a duration. Other props go to BottomSheet.
 *
 * @param {object} props
 * @param {string} props.description
 * @param {{minutes: number | null, label: string}[]} props.options
 * @param {import("@tanstack/react-query").UseMutationResult} props.mutation The mutation that
 *   onSelect starts. Its variables include minutes.
 * @param {(minutes: number | null) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export default function DurationSheet({
	description,
	options,
	mutation,
	onSelect,
	onClose,
	...sheetProps
}) {
	const styles = useThemedStyles(createStyleSheet);
	const isSubmitting = (minutes) => mutation.isPending && mutation.variables.minutes === minutes;

	function handleClose() {
		if (!mutation.isPending) {
			mutation.reset();
			onClose();
		}
	}

	return (
		<BottomSheet onClose={handleClose} {...sheetProps}>
			<AppText color="textSecondary">{description}</AppText>
			<OfflineBanner />
			{mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error)} />}
			<View style={styles.options}>
				{options.map(({ minutes, label }) => (
					<Button
						key={label}
						label={label}
						variant="secondary"
						isLoading={isSubmitting(minutes)}
						disabled={mutation.isPending && !isSubmitting(minutes)}
						requiresConnection
						onPress={() => onSelect(minutes)}
						style={styles.option}
					/>
				))}
			</View>
		</BottomSheet>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
		option: { flexBasis: "40%", flexGrow: 1, paddingVertical: spacing.xl },
	});
}
