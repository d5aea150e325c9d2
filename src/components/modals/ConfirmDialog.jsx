import { ScrollView, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getErrorMessage } from "../../utils/getErrorMessage";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import AppModal from "./AppModal";

/**
 * Asks the user to confirm an action.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {string} props.message States the consequence of confirming.
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.hasCancelButton]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLoading] Shows a spinner and prevents dismissal.
 * @param {unknown} [props.error] The failure of the confirmed action.
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onCancel
 */
export default function ConfirmDialog({
	isVisible,
	title,
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	hasCancelButton = true,
	isDestructive = false,
	isLoading = false,
	error,
	onConfirm,
	onCancel,
}) {
	const styles = useThemedStyles(createStyleSheet);

	function handleClose() {
		if (!isLoading) {
			onCancel();
		}
	}

	return (
		<AppModal
			isVisible={isVisible}
			onClose={handleClose}
			animationIn="fadeIn"
			animationOut="fadeOut"
		>
			<View style={styles.dialog}>
				<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
					<AppText role="heading" variant="heading">
						{title}
					</AppText>
					<AppText color="textSecondary">{message}</AppText>
				</ScrollView>
				<View style={styles.section}>
					{error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
					<Button
						label={confirmLabel}
						variant={isDestructive ? "danger" : "primary"}
						isLoading={isLoading}
						onPress={() => onConfirm()}
					/>
					{hasCancelButton && (
						<Button
							label={cancelLabel}
							variant="secondary"
							disabled={isLoading}
							onPress={handleClose}
						/>
					)}
				</View>
			</View>
		</AppModal>
	);
}

function createStyleSheet({ colors, radii, shadows, spacing }) {
	return StyleSheet.create({
		dialog: {
			alignSelf: "center",
			gap: spacing.xl,
			width: "100%",
			maxWidth: 400,
			maxHeight: "85%",
			padding: spacing.xl,
			borderWidth: 1,
			borderColor: colors.border,
			borderRadius: radii.hero,
			backgroundColor: colors.surface,
			boxShadow: shadows.floating,
		},
		section: { gap: spacing.sm },
	});
}
