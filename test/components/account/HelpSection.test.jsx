import { render, screen, userEvent } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking } from "react-native";

import HelpSection from "../../../src/components/account/HelpSection";
import { useToastStore } from "../../../src/stores/useToastStore";

const SUPPORT_URL = "mailto:help@example.com";
const PRIVACY_POLICY_URL = "https://example.com/privacy";

function renderHelpSection(buildSettings) {
	Constants.expoConfig.extra = buildSettings;
	render(<HelpSection />);
}

test.each([
	["Contact Swingby", SUPPORT_URL],
	["Privacy policy", PRIVACY_POLICY_URL],
])("%s opens %s", async (name, expectedUrl) => {
	renderHelpSection({ supportUrl: SUPPORT_URL, privacyPolicyUrl: PRIVACY_POLICY_URL });

	await userEvent.press(screen.getByRole("link", { name }));

	expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("a link that no app opens is shown in a toast", async () => {
	renderHelpSection({ supportUrl: SUPPORT_URL });
	Linking.openURL.mockRejectedValueOnce(new Error("no activity handles the intent"));

	await userEvent.press(screen.getByRole("link"));

	expect(useToastStore.getState().toast.message).toBe(SUPPORT_URL);
});

test("HelpSection renders nothing in a build without either address", () => {
	renderHelpSection({});

	expect(screen.toJSON()).toBeNull();
});
