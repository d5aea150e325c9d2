import { Share } from "react-native";

import { sharingService } from "../../../src/services/adapters/sharingService";

test("shareText opens the share sheet with the title as the subject", async () => {
	const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });

	await sharingService.shareText({ title: "Receipt", text: "Total: $15.75" });

	expect(shareSpy).toHaveBeenCalledWith(
		{ title: "Receipt", message: "Total: $15.75" },
		{ subject: "Receipt" },
	);
});
