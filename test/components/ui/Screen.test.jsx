import { NavigationContext } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";

import Screen from "../../../src/components/ui/Screen";

function renderScreen({ routeIndex = 1, ...screenProps } = {}) {
	const navigation = { getState: () => ({ type: "stack", index: routeIndex }), goBack: jest.fn() };
	render(
		<NavigationContext value={navigation}>
			<Screen title="Checkout" {...screenProps} />
		</NavigationContext>,
	);
	return navigation;
}

test("Screen's back button navigates to the previous route", () => {
	const navigation = renderScreen();

	fireEvent.press(screen.getByRole("button", { name: "Back" }));

	expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test("Screen's back button calls onBack instead of navigating", () => {
	const onBack = jest.fn();
	const navigation = renderScreen({ onBack });

	fireEvent.press(screen.getByRole("button", { name: "Back" }));

	expect(onBack).toHaveBeenCalledTimes(1);
	expect(navigation.goBack).not.toHaveBeenCalled();
});

test.each([{ routeIndex: 0 }, { headerVariant: "large" }])(
	"Screen has no back button with %j",
	(options) => {
		renderScreen(options);

		expect(screen.queryByRole("button", { name: "Back" })).not.toBeOnTheScreen();
	},
);
