import { splitAddress } from "../../src/utils/geocodeResults";

test.each([
	["415 Mission St, San Francisco, CA 94105", "415 Mission St", "San Francisco, CA 94105"],
	["Singapore", "Singapore", ""],
])("splitAddress splits %j at its first comma", (address, firstLine, secondLine) => {
	expect(splitAddress(address)).toEqual({ firstLine, secondLine });
});
