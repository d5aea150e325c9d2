import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import ConfirmDialog from "../modals/ConfirmDialog";
import Button from "../ui/Button";

/**
 * Offers the camera and the photo library, and explains the camera's permission before its prompt.
 *
 * @param {object} props
 * @param {boolean} props.disabled
 * @param {(openPicker: import("../../services/adapters/photoService").PhotoService["pickPhoto"]) => void} props.onSelect
 */
export default function PhotoSourceButtons({ disabled, onSelect }) {
	const { photoService } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const [isRationaleVisible, setIsRationaleVisible] = useState(false);
	const buttonProps = { variant: "secondary", size: "small", disabled, style: styles.button };

	function openCamera() {
		setIsRationaleVisible(false);
		onSelect(photoService.takePhoto);
	}

	async function handleCameraPress() {
		if (await photoService.willPromptForPermission()) {
			setIsRationaleVisible(true);
		} else {
			openCamera();
		}
	}

	return (
		<View style={styles.buttons}>
			<Button
				{...buttonProps}
				icon="camera-outline"
				label="Take photo"
				onPress={handleCameraPress}
			/>
			<Button
				{...buttonProps}
				icon="images-outline"
				label="Choose photo"
				onPress={() => onSelect(photoService.pickPhoto)}
			/>
			<ConfirmDialog
				isVisible={isRationaleVisible}
				title="Use your camera?"
				message="Swingby needs your permission to take this photo and save it. Your phone will ask next."
				confirmLabel="Continue"
				// Apple's guidelines allow one button on a message that precedes a permission prompt.
				hasCancelButton={false}
				onConfirm={openCamera}
				onCancel={() => setIsRationaleVisible(false)}
			/>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
		button: { flexGrow: 1 },
	});
}
