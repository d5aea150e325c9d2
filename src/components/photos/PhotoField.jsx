import { StyleSheet, View } from "react-native";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { usePhotoUpload } from "../../hooks/usePhotoUpload";
import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { openCameraSettings } from "../../services/appSettings";
import { getPhotoErrorMessage } from "../../utils/photoErrors";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Photo from "../ui/Photo";
import UploadProgress from "./UploadProgress";

/** @import { PickedPhoto } from "../../services/adapters/photoService" */

// The default height of CoverImage.
const FRAME_HEIGHT = 150;

/**
 * Shows a photo, and replaces it from the camera or the library. It shows the failures of
 * `onUpload` and `onRemove` itself.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {import("../../services/api/schema").Photo | null} props.photo
 * @param {import("react").ReactNode} props.fallback Shown at the full width while there is no photo.
 * @param {(pickedFile: PickedPhoto, onProgress: (fraction: number) => void) => Promise<unknown>} props.onUpload
 * @param {() => Promise<unknown>} props.onRemove
 */
export default function PhotoField({ label, photo, fallback, onUpload, onRemove }) {
	const { photoService } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const savedUri = useMediaUrl(photo?.headerPath);
	const { localUri, progress, isRemoving, failure, selectPhoto, removePhoto } = usePhotoUpload({
		onUpload,
		onRemove,
	});
	const uri = localUri ?? savedUri;
	const isBusy = progress !== null || isRemoving;
	const isCameraRefused = failure?.error.code === "camera_refused";
	const buttonProps = {
		variant: "secondary",
		size: "small",
		disabled: isBusy,
		style: styles.button,
	};

	return (
		<View role="group" aria-label={label} style={styles.field}>
			<AppText variant="captionStrong" color="textSecondary">
				{label}
			</AppText>
			<View style={styles.frame}>
				<Photo uri={uri} fallback={fallback} />
				{progress !== null && <UploadProgress progress={progress} />}
				{uri ? (
					<IconButton
						variant="overlay"
						icon="trash-outline"
						label="Remove photo"
						disabled={isBusy}
						onPress={removePhoto}
						style={styles.removeButton}
					/>
				) : null}
			</View>
			{failure && (
				<Banner
					tone="danger"
					message={getPhotoErrorMessage(failure.error)}
					actionLabel={isCameraRefused ? "Settings" : "Try again"}
					onAction={isCameraRefused ? openCameraSettings : failure.retry}
				/>
			)}
			<View style={styles.buttons}>
				<Button
					{...buttonProps}
					icon="camera-outline"
					label="Take photo"
					onPress={() => selectPhoto(photoService.takePhoto)}
				/>
				<Button
					{...buttonProps}
					icon="images-outline"
					label="Choose photo"
					onPress={() => selectPhoto(photoService.pickPhoto)}
				/>
			</View>
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		field: { gap: spacing.sm },
		frame: {
			justifyContent: "center",
			minHeight: FRAME_HEIGHT,
			overflow: "hidden",
			borderRadius: radii.card,
			backgroundColor: colors.surfaceElevated,
		},
		removeButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
		buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
		button: { flexGrow: 1 },
	});
}
