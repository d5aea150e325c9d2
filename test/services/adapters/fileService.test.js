import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { fileService } from "../../../src/services/adapters/fileService";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

test("pickSpreadsheet returns the original name and a File for the cached copy", async () => {
	const asset = { name: "Staff.xlsx", uri: "file:///cache/1234.xlsx" };
	getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

	expect(await fileService.pickSpreadsheet()).toEqual({ name: asset.name, file: expect.any(File) });
	expect(File).toHaveBeenCalledWith(asset.uri);
});

test("pickSpreadsheet returns null if the user cancels", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await fileService.pickSpreadsheet()).toBeNull();
});
