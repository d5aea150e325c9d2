import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Illustration from "../ui/Illustration";

export const MAP_PIN_SIZE = 44;

const UNSELECTED_INSET = 5;

/**
 * A restaurant's marker. Its frame is constant, because Android clips a marker that grows.
 *
 * @param {object} props
 * @param {string} props.illustration
 * @param {boolean} [props.isSelected]
 * @param {() => void} [props.onDisplay] Called once the illustration is drawn.
 */
export default function MapPin({ illustration, isSelected, onDisplay }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View collapsable={false} style={styles.frame}>
			<View style={[styles.pin, isSelected && styles.selectedPin]}>
				<Illustration name={illustration} size={isSelected ? 28 : 22} onDisplay={onDisplay} />
			</View>
		</View>
	);
}

function createStyleSheet({ colors, radii }) {
	return StyleSheet.create({
		frame: { width: MAP_PIN_SIZE, height: MAP_PIN_SIZE },
		pin: {
			flex: 1,
			alignItems: "center",
			justifyContent: "center",
			margin: UNSELECTED_INSET,
			borderWidth: 1,
			borderColor: colors.controlOutline,
			borderRadius: radii.pill,
			backgroundColor: colors.surface,
		},
		selectedPin: {
			margin: 0,
			borderWidth: 3,
			borderColor: colors.onOverlay,
			backgroundColor: colors.primary,
		},
	});
}
