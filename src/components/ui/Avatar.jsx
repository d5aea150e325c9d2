import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { selectBySeed } from "../../utils/selectBySeed";
import AppText from "./AppText";

/**
 * A person's initials on a color derived from name. Hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 */
export default function Avatar({ name, size = 36 }) {
	const { avatarColors } = useAppTheme();
	const circleStyle = {
		width: size,
		height: size,
		borderRadius: size / 2,
		backgroundColor: selectBySeed(avatarColors, name),
	};

	return (
		<View aria-hidden style={[styles.circle, circleStyle]}>
			<AppText
				variant="bodyStrong"
				color="onPrimary"
				allowFontScaling={false}
				style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
			>
				{getInitials(name)}
			</AppText>
		</View>
	);
}

function getInitials(name) {
	const words = name.trim().split(/\s+/);
	const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
	// Array.from splits by code point, which keeps a surrogate pair intact.
	return outerWords
		.map((word) => Array.from(word)[0])
		.join("")
		.toUpperCase();
}

const styles = StyleSheet.create({
	circle: { alignItems: "center", justifyContent: "center" },
});
