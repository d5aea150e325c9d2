import { StyleSheet, TextInput, View } from "react-native";

import Icon from "../../src/components/ui/Icon";
import { useThemedStyles } from "../../src/hooks/useThemedStyles";

/**
 * Replaces the camera with a transparent text input: type a code's text and press Enter to scan it.
 * @param {import("../../src/components/native/CodeScanner").CodeScannerProps} props
 */
export default function CodeScanner({ onScan, style }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={[styles.scanner, style]}>
			<Icon name="scan-outline" size={140} color="onOverlay" />
			<TextInput
				aria-label="Scanned text"
				onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
				style={[StyleSheet.absoluteFill, styles.input]}
			/>
		</View>
	);
}

function createStyleSheet({ colors }) {
	return StyleSheet.create({
		scanner: { alignItems: "center", justifyContent: "center", backgroundColor: colors.backdrop },
		input: { opacity: 0 },
	});
}
