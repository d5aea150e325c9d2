import { Text } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";

// The largest iOS text size is over 3 times the default, which would break words in a title.
const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.5;
// With a fixed lineHeight, iOS shrinks a fitted font to 4 points if rounding shortens its frame.
const NATURAL_LINE_HEIGHT_STYLE = { lineHeight: null };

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
	const isTitle = typography[variant].fontSize >= typography.title.fontSize;

	return (
		<Text
			maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
			style={[
				typography[variant],
				{ color: colors[color], textAlign: align },
				style,
				textProps.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT_STYLE,
			]}
			{...textProps}
		/>
	);
}
