import { StyleSheet, View } from "react-native";

import { MENU_ITEM_ILLUSTRATIONS } from "../../constants/illustrations";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import BottomSheet from "../modals/BottomSheet";
import AppPressable from "../ui/AppPressable";
import Button from "../ui/Button";
import Illustration from "../ui/Illustration";

/**
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string | null} props.selectedName
 * @param {(name: string | null) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export default function IllustrationSheet({ isVisible, selectedName, onSelect, onClose }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<BottomSheet
			isVisible={isVisible}
			title="Illustrations"
			onClose={onClose}
			footer={<Button label="No illustration" variant="secondary" onPress={() => onSelect(null)} />}
		>
			<View role="radiogroup" style={styles.grid}>
				{MENU_ITEM_ILLUSTRATIONS.map((name) => (
					<AppPressable
						key={name}
						role="radio"
						aria-label={name.replaceAll("-", " ")}
						aria-checked={name === selectedName}
						onPress={() => onSelect(name)}
						style={[styles.cell, name === selectedName && styles.selectedCell]}
					>
						<Illustration name={name} size={44} />
					</AppPressable>
				))}
			</View>
		</BottomSheet>
	);
}

function createStyleSheet({ colors, radii, spacing, tones }) {
	return StyleSheet.create({
		grid: { flexDirection: "row", flexWrap: "wrap" },
		cell: {
			width: "20%",
			alignItems: "center",
			paddingVertical: spacing.sm,
			borderWidth: 2,
			borderColor: "transparent",
			borderRadius: radii.control,
		},
		selectedCell: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
	});
}
