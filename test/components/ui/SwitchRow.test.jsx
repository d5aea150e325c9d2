import { fireEvent, render, screen } from "@testing-library/react-native";

import SwitchRow from "../../../src/components/ui/SwitchRow";

test.each([true, false])("SwitchRow with value=%s passes the inverse to onChange", (value) => {
	const onChange = jest.fn();
	render(<SwitchRow title="Use stamp reward" value={value} onChange={onChange} />);

	fireEvent.press(screen.getByRole("switch", { name: "Use stamp reward", checked: value }));

	expect(onChange).toHaveBeenCalledWith(!value);
});
