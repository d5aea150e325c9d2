import { Text } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";

/**
 * Text in the app's type scale. Other props go to Text.
 *
 * @param {object} props
 * @param {import("../../constants/theme").TextVariant} [props.variant]
 * @param {import("../../constants/theme").ColorName} [props.color]
 * @param {"left" | "center" | "right"} [props.align]
 */
export default function AppText({ variant = "body", color = "text", align, style, ...textProps }) {
	const { colors, typography } = useAppTheme();

	return (
		<Text
			style={[typography[variant], { color: colors[color], textAlign: align }, style]}
			{...textProps}
		/>
	);
}
