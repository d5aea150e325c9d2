/** A result for `services.fileService.pickSpreadsheet.mockResolvedValue`. */
export function buildPickedFile({ name = "roster.csv", text = "email\nmaya@example.com\n" } = {}) {
	return { name, file: new File([text], name) };
}

/** A result for `mockResolvedValue` of `services.photoService.pickPhoto` or `takePhoto`. */
export function buildPickedPhoto() {
	return { uri: "file:///cache/photo.jpg", file: new File(["jpeg"], "photo.jpg") };
}

export function buildPhoto() {
	return { thumbnailPath: "/media/thumbnail.webp", headerPath: "/media/header.webp" };
}
