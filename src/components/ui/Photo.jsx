import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useIsOffline } from "../../hooks/useIsOffline";

const FADE_DURATION_MS = 150;

/**
 * A decorative remote image that covers its parent view.
 *
 * @param {object} props
 * @param {string | null} [props.uri] An absolute URL.
 * @param {import("react").ReactNode} props.fallback Rendered if uri is missing or fails to load.
 */
export default function Photo({ uri, fallback }) {
	const isOffline = useIsOffline();
	const [failure, setFailure] = useState(null);
	// A change of connectivity loads a failed image again.
	const hasFailed = failure?.uri === uri && failure?.isOffline === isOffline;

	if (!uri || hasFailed) {
		return fallback;
	}
	return (
		<Image
			aria-hidden
			accessibilityLabel=""
			source={{ uri }}
			contentFit="cover"
			transition={FADE_DURATION_MS}
			onError={() => setFailure({ uri, isOffline })}
			style={StyleSheet.absoluteFill}
		/>
	);
}
