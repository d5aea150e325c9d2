import { getDocumentAsync } from "expo-document-picker";

import { fileService } from "../../../src/services/adapters/fileService";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("pickSpreadsheet returns the original name and a FormData part for the cached copy", async () => {
	const asset = { name: "Staff.xlsx", uri: "file:///cache/1234.xlsx" };
	getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

	expect(await fileService.pickSpreadsheet()).toEqual({
		name: asset.name,
		file: { uri: asset.uri, name: "spreadsheet", type: "application/octet-stream" },
	});
});

test("pickSpreadsheet returns null if the user cancels", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await fileService.pickSpreadsheet()).toBeNull();
});
