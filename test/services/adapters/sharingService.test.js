import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharingService } from "../../../src/services/adapters/sharingService";

const mockWrite = jest.fn();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	Paths: { cache: "file:///cache" },
	File: jest.fn((directory, name) => ({
		uri: `${directory}/${name}`,
		create() {},
		write: mockWrite,
	})),
}));

test("shareText opens the share sheet with the title as the subject", async () => {
	const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });

	await sharingService.shareText({ title: "Receipt", text: "Total: $15.75" });

	expect(shareSpy).toHaveBeenCalledWith(
		{ title: "Receipt", message: "Total: $15.75" },
		{ subject: "Receipt" },
	);
});

test("shareFile shares a cache file that holds the bytes", async () => {
	const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);

	await sharingService.shareFile({ name: "spend.csv", mimeType: "text/csv", bytes });

	expect(mockWrite).toHaveBeenCalledWith(bytes);
	expect(shareAsync).toHaveBeenCalledWith("file:///cache/spend.csv", {
		mimeType: "text/csv",
		dialogTitle: "spend.csv",
	});
});
