import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import Chip from "../ui/Chip";
import SectionHeader from "../ui/SectionHeader";

/**
 * Chips bound to a form field whose value is an array of keys of `tags`.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {string} props.name
 * @param {string} props.title
 * @param {Record<string, {label: string, icon?: string}>} props.tags
 */
export default function TagsField({ control, name, title, tags }) {
	const styles = useThemedStyles(createStyleSheet);
	const { value: selectedTags, onChange } = useController({ control, name }).field;

	function toggleTag(tag) {
		onChange(
			selectedTags.includes(tag)
				? selectedTags.filter((selectedTag) => selectedTag !== tag)
				: [...selectedTags, tag],
		);
	}

	return (
		<>
			<SectionHeader title={title} />
			<View role="group" aria-label={title} style={styles.chips}>
				{Object.entries(tags).map(([tag, { label, icon }]) => (
					<Chip
						key={tag}
						label={label}
						icon={icon}
						isSelected={selectedTags.includes(tag)}
						onPress={() => toggleTag(tag)}
					/>
				))}
			</View>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
	});
}
