import { useController } from "react-hook-form";
import { ScrollView, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { buildRequiredTextRules, findCategory, MAX_NAME_LENGTH } from "../../utils/menuItemForm";
import Chip from "../ui/Chip";
import TextField from "../ui/TextField";

/** A text field for a new category, above a chip for each of the existing `categories`. */
export default function CategoryField({ control, categories }) {
	const styles = useThemedStyles(createStyleSheet);
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({
		control,
		name: "category",
		rules: buildRequiredTextRules("Give the dish a category"),
	});
	const selectedCategory = findCategory(categories, value);

	return (
		<View style={styles.field}>
			<TextField
				ref={ref}
				label="Category"
				placeholder={
					categories.length > 0 ? "Pick one below, or type a new one" : "Mains, Sides, Drinks"
				}
				maxLength={MAX_NAME_LENGTH}
				autoComplete="off"
				isClearable
				value={value}
				onChangeText={onChange}
				onBlur={onBlur}
				errorMessage={fieldState.error?.message}
			/>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.chips}
			>
				{categories.map((category) => (
					<Chip
						key={category}
						role="radio"
						label={category}
						isSelected={category === selectedCategory}
						onPress={() => onChange(category)}
					/>
				))}
			</ScrollView>
		</View>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		field: { gap: spacing.xs },
		chips: { gap: spacing.sm },
	});
}
