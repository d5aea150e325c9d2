import { Image } from "expo-image";

import { ILLUSTRATIONS } from "../../constants/illustrations";

// The server can return a name that an installed version of the app lacks.
const FALLBACK_SOURCE = ILLUSTRATIONS["fork-and-knife-with-plate"];

/**
 * A decorative bundled illustration, hidden from screen readers. Other props go to Image.
 *
 * @param {object} props
 * @param {keyof typeof ILLUSTRATIONS} props.name
 * @param {number} [props.size]
 */
export default function Illustration({ name, size = 40, style, ...imageProps }) {
	return (
		<Image
			aria-hidden
			accessibilityLabel=""
			source={ILLUSTRATIONS[name] ?? FALLBACK_SOURCE}
			contentFit="contain"
			style={[{ width: size, height: size }, style]}
			{...imageProps}
		/>
	);
}
