import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { selectBySeed } from "../../utils/selectBySeed";
import Illustration from "./Illustration";
import Photo from "./Photo";

/**
 * A square photo, or else an illustration on a tint. Renders nothing if it has neither.
 *
 * @param {object} props
 * @param {string} props.name Selects the tint.
 * @param {string | null} [props.uri] The photo's absolute URL.
 * @param {string | null} [props.illustration]
 * @param {number} [props.size]
 */
export default function Thumbnail({ name, uri, illustration, size = 48, style }) {
	const { radii, thumbnailColors } = useAppTheme();

	if (!uri && !illustration) {
		return null;
	}
	const frameStyle = {
		width: size,
		height: size,
		borderRadius: Math.min(size / 4, radii.control),
		backgroundColor: selectBySeed(thumbnailColors, name),
	};
	return (
		<View style={[styles.frame, frameStyle, style]}>
			<Photo uri={uri} fallback={<Illustration name={illustration} size={size * 0.68} />} />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
