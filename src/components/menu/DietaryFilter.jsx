import { ScrollView, StyleSheet } from "react-native";

import { DIETARY_BADGES } from "../../constants/dietary";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playSelectionHaptic } from "../../utils/haptics";
import { toggleValue } from "../../utils/toggleValue";
import Chip from "../ui/Chip";

/**
 * @param {object} props
 * @param {string[]} props.tags
 * @param {string[]} props.selectedTags
 * @param {(selectedTags: string[]) => void} props.onChange
 */
export default function DietaryFilter({ tags, selectedTags, onChange }) {
	const styles = useThemedStyles(createStyleSheet);

	function toggleTag(tag) {
		playSelectionHaptic();
		onChange(toggleValue(selectedTags, tag));
	}

	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.scrollView}
			contentContainerStyle={styles.chips}
		>
			{tags.map((tag) => (
				<Chip
					key={tag}
					label={DIETARY_BADGES[tag].label}
					icon={DIETARY_BADGES[tag].icon}
					isSelected={selectedTags.includes(tag)}
					onPress={() => toggleTag(tag)}
				/>
			))}
		</ScrollView>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		scrollView: { flexGrow: 0, flexShrink: 0 },
		chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
	});
}
