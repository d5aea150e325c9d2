import { useState } from "react";

/**
 * The state of a photo that is being picked, uploaded or removed. `failure.retry` repeats the
 * failed step, and is absent if repeating it can't succeed.
 */
export function usePhotoUpload({ onUpload, onRemove }) {
	const [uploadedPhoto, setUploadedPhoto] = useState(null);
	const [pendingPhoto, setPendingPhoto] = useState(null);
	const [progress, setProgress] = useState(null);
	const [isRemoving, setIsRemoving] = useState(false);
	const [failure, setFailure] = useState(null);

	async function uploadPhoto(pickedPhoto) {
		setFailure(null);
		setPendingPhoto(pickedPhoto);
		setProgress(0);
		try {
			await onUpload(pickedPhoto, setProgress);
			setUploadedPhoto(pickedPhoto);
			setPendingPhoto(null);
		} catch (error) {
			if (["invalid_image", "payload_too_large"].includes(error.code)) {
				rejectPhoto(error);
			} else {
				setFailure({ error, retry: () => uploadPhoto(pickedPhoto) });
			}
		} finally {
			setProgress(null);
		}
	}

	function rejectPhoto(error) {
		setPendingPhoto(null);
		setFailure({ error });
	}

	/** @param {import("../services/adapters/photoService").PhotoService["pickPhoto"]} openPicker */
	async function selectPhoto(openPicker) {
		const pickedPhoto = await openPicker().catch(rejectPhoto);
		if (pickedPhoto) {
			await uploadPhoto(pickedPhoto);
		}
	}

	async function removePhoto() {
		setFailure(null);
		// A photo whose upload failed covers the saved one, which must not be deleted with it.
		if (pendingPhoto) {
			setPendingPhoto(null);
			return;
		}
		setIsRemoving(true);
		try {
			await onRemove();
			setUploadedPhoto(null);
		} catch (error) {
			setFailure({ error, retry: removePhoto });
		} finally {
			setIsRemoving(false);
		}
	}

	return {
		localUri: (pendingPhoto ?? uploadedPhoto)?.uri,
		progress,
		isRemoving,
		failure,
		selectPhoto,
		removePhoto,
	};
}
