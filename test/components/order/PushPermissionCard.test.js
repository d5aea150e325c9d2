import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildOrder } from "../../factories/orders";
import { renderOrderStatus } from "../../support/renderOrderStatus";

const REQUEST_LABEL = "Turn on notifications";

test("granting the permission removes the card", async () => {
	const { user } = await renderOrderStatus(buildOrder(), { pushPermission: "undetermined" });

	await user.press(await screen.findByRole("button", { name: REQUEST_LABEL }));

	await waitFor(() => expect(screen.queryByText(/notifications/i)).not.toBeOnTheScreen());
});

test("refusing the permission offers the system settings", async () => {
	const { services, user } = await renderOrderStatus(buildOrder(), {
		pushPermission: "undetermined",
	});
	jest.spyOn(services.pushService, "requestPermission").mockResolvedValue("refused");

	await user.press(await screen.findByRole("button", { name: REQUEST_LABEL }));

	expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("Open Settings opens the system settings", async () => {
	const { user } = await renderOrderStatus(buildOrder(), { pushPermission: "refused" });

	await user.press(await screen.findByRole("button", { name: "Open Settings" }));

	expect(Linking.openSettings).toHaveBeenCalled();
});
