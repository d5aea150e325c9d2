import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

/**
 * @param {object} props
 * @param {ReturnType<typeof import("../../hooks/useMenuItemSaving").useMenuItemSaving>} props.saving
 * @param {boolean} props.isSubmitting
 * @param {() => void} props.onSave
 * @param {() => void} [props.onSaveAndAdd] Its button is shown only if this is set.
 */
export default function ItemFormFooter({ saving, isSubmitting, onSave, onSaveAndAdd }) {
	const { saveError, photoError, uploadProgress } = saving;
	const styles = useThemedStyles(createStyleSheet);

	return (
		<>
			{saveError && <Banner tone="danger" message={getErrorMessage(saveError)} />}
			{photoError && !saveError && (
				<Banner
					tone="danger"
					message={`The dish is saved, but its photo isn't. ${getErrorMessage(photoError)}`}
				/>
			)}
			{uploadProgress !== null && (
				<Banner
					icon="cloud-upload-outline"
					message={`Uploading the photo: ${Math.round(uploadProgress * 100)}%`}
				/>
			)}
			<View style={styles.buttons}>
				{onSaveAndAdd && (
					<Button
						label="Save, add another"
						variant="secondary"
						disabled={isSubmitting}
						requiresConnection
						onPress={onSaveAndAdd}
						style={styles.secondaryButton}
					/>
				)}
				<Button
					label="Save"
					isLoading={isSubmitting}
					requiresConnection
					onPress={onSave}
					style={styles.primaryButton}
				/>
			</View>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		buttons: { flexDirection: "row", gap: spacing.sm },
		secondaryButton: { flexShrink: 1 },
		primaryButton: { flexGrow: 1 },
	});
}
