import { StyleSheet, View } from "react-native";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import { usePhotoUpload } from "../../hooks/usePhotoUpload";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { openCameraSettings } from "../../services/appSettings";
import { getPhotoErrorMessage, isPermissionError } from "../../utils/photoErrors";
import Banner from "../ui/Banner";
import FieldLabel from "../ui/FieldLabel";
import IconButton from "../ui/IconButton";
import Photo from "../ui/Photo";
import PhotoSourceButtons from "./PhotoSourceButtons";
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
	const styles = useThemedStyles(createStyleSheet);
	const savedUri = useMediaUrl(photo?.headerPath);
	const { localUri, progress, isRemoving, failure, selectPhoto, removePhoto } = usePhotoUpload({
		onUpload,
		onRemove,
	});
	const uri = localUri ?? savedUri;
	const isBusy = progress !== null || isRemoving;
	const isRefused = failure && isPermissionError(failure.error);

	return (
		<View role="group" aria-label={label} style={styles.field}>
			<FieldLabel>{label}</FieldLabel>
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
					actionLabel={isRefused ? "Settings" : "Try again"}
					onAction={isRefused ? openCameraSettings : failure.retry}
				/>
			)}
			<PhotoSourceButtons disabled={isBusy} onSelect={selectPhoto} />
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
	});
}
