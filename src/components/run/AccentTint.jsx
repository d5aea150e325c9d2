import { StyleSheet } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import Gradient from "../ui/Gradient";

/** An amber gradient behind the content of a Card. Render it as the first child. */
export default function AccentTint() {
	const { colors, tones } = useAppTheme();

	return <Gradient colors={[tones.accent.tint, colors.surface]} style={StyleSheet.absoluteFill} />;
}
