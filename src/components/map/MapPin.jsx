import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Illustration from "../ui/Illustration";

export const MAP_PIN_SIZE = 44;

/** A restaurant's marker. Its size is constant, because Android clips a marker that grows. */
export default function MapPin({ illustration, isSelected }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View style={[styles.pin, isSelected && styles.selectedPin]}>
			<Illustration name={illustration} size={26} />
		</View>
	);
}

function createStyleSheet({ colors, radii }) {
	return StyleSheet.create({
		pin: {
			alignItems: "center",
			justifyContent: "center",
			width: MAP_PIN_SIZE,
			height: MAP_PIN_SIZE,
			borderWidth: 2,
			borderColor: colors.controlOutline,
			borderRadius: radii.pill,
			backgroundColor: colors.surface,
		},
		selectedPin: { borderWidth: 3, borderColor: colors.onOverlay, backgroundColor: colors.primary },
	});
}
