import { render, screen } from "@testing-library/react-native";

import OptionRow from "../../../src/components/ui/OptionRow";

test.each(["radio", "checkbox"])(
	"a selected OptionRow is a checked %s named with its price",
	(role) => {
		render(<OptionRow role={role} label="Large" trailingLabel="+$3.00" isSelected />);

		expect(screen.getByRole(role, { name: "Large, +$3.00" })).toBeChecked();
	},
);
