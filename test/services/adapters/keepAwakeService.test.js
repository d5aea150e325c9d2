import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { keepAwakeService } from "../../../src/services/adapters/keepAwakeService";

jest.mock("expo-keep-awake");

test("activateKeepAwake releases an earlier activation first", async () => {
	const calls = [];
	activateKeepAwakeAsync.mockImplementation(async () => calls.push("activate"));
	deactivateKeepAwake.mockImplementation(async () => calls.push("deactivate"));

	await keepAwakeService.activateKeepAwake();

	expect(calls).toEqual(["deactivate", "activate"]);
});
