import { render, screen } from "@testing-library/react-native";

import AppText from "../../../src/components/ui/AppText";

test.each([
	["body", 2],
	["largeTitle", 1.5],
])("AppText lets the %s variant grow by a factor of at most %d", (variant, expectedScale) => {
	render(<AppText variant={variant}>Rewards</AppText>);

	expect(screen.getByText("Rewards")).toHaveProp("maxFontSizeMultiplier", expectedScale);
});

test("AppText has no fixed line height if it adjusts its font size to fit", () => {
	render(<AppText adjustsFontSizeToFit>Rewards</AppText>);

	expect(screen.getByText("Rewards")).toHaveStyle({ lineHeight: null });
});
