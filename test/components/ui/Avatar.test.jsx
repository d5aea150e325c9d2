import { render, screen } from "@testing-library/react-native";

import Avatar from "../../../src/components/ui/Avatar";

test.each([
	["Maya Okafor", "MO"],
	["  ana maría  ñíguez ", "AÑ"],
	["Sam", "S"],
	["𠮷田", "𠮷"],
])("Avatar shows %j as %j", (name, expectedInitials) => {
	render(<Avatar name={name} />);

	expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
