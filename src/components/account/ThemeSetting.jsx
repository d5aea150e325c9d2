import { StyleSheet } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { usePreferencesStore } from "../../stores/usePreferencesStore";
import SegmentedControl from "../ui/SegmentedControl";
import AccountRow from "./AccountRow";

const THEME_OPTIONS = [
	{ value: "system", label: "System" },
	{ value: "light", label: "Light" },
	{ value: "dark", label: "Dark" },
];

export default function ThemeSetting() {
	const styles = useThemedStyles(createStyleSheet);
	const themePreference = usePreferencesStore((state) => state.themePreference);
	const setThemePreference = usePreferencesStore((state) => state.setThemePreference);

	return (
		<>
			<AccountRow illustration="sparkles" title="Theme" subtitle="Only on this phone" />
			<SegmentedControl
				label="Theme"
				options={THEME_OPTIONS}
				value={themePreference}
				onChange={setThemePreference}
				style={styles.control}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		control: { marginBottom: spacing.lg },
	});
}
