import { generatePickupCode } from "../../src/utils/generatePickupCode";

jest.mock("expo-crypto", () => ({ getRandomValues: (array) => array.fill(1_230_042) }));

test("generatePickupCode keeps leading zeros", () => {
	expect(generatePickupCode()).toBe("0042");
});
