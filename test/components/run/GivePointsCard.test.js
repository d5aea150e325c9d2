import { screen } from "@testing-library/react-native";

import { buildRun } from "../../factories/runs";
import { findButton } from "../../support/findButton";
import { renderRunDetail } from "../../support/renderRunDetail";

function renderWithBalance(pointsBalance) {
	const run = buildRun({ state: "collected", hasOrdered: true, canGivePoints: true });
	return renderRunDetail(run, { pointsBalance });
}

test("giving the chosen amount replaces the form with a confirmation", async () => {
	const { user } = await renderWithBalance(20);
	await user.press(await screen.findByRole("radio", { name: "5 points" }));

	await user.press(await findButton("Give 5 points"));

	expect(await screen.findByText("You gave 5 points")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /^Give/ })).toBeNull();
});

test("the amounts are limited to the balance", async () => {
	await renderWithBalance(2);

	expect(await findButton("Give 2 points")).toBeEnabled();
	expect(screen.getByRole("radio", { name: "3 points" })).toBeDisabled();
});

test("a balance of 0 shows how to earn points", async () => {
	await renderWithBalance(0);

	expect(await screen.findByText(/Leading a run earns 10 points/)).toBeOnTheScreen();
});

test("a refused gift shows the reason", async () => {
	const { api, user } = await renderWithBalance(1);
	api.failRoute("POST /runs/{run_id}/points", { status: 409, code: "insufficient_points" });

	await user.press(await findButton("Give 1 point"));

	expect(await screen.findByText("You don't have enough points for that.")).toBeOnTheScreen();
});
