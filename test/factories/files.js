/** A result for `services.fileService.pickSpreadsheet.mockResolvedValue`. */
export function buildPickedFile({ name = "roster.csv", text = "email\nmaya@example.com\n" } = {}) {
	return { name, file: new File([text], name) };
}
