import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet, View } from "react-native";

import { buildRequiredTextRules } from "../../constants/fieldRules";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import {
	findCategory,
	MAX_DESCRIPTION_LENGTH,
	MAX_ITEM_NAME_LENGTH,
	MAX_NAME_LENGTH,
} from "../../utils/menuItemForm";
import Chip from "../ui/Chip";
import FormPriceField from "../ui/FormPriceField";
import FormTextField from "../ui/FormTextField";

/**
 * An item's name, price, category and description.
 *
 * @param {object} props
 * @param {import("react-hook-form").UseFormReturn} props.form
 * @param {string[]} props.categories The menu's existing categories.
 * @param {boolean} props.autoFocus
 */
export default function ItemBasicFields({ form, categories, autoFocus }) {
	const { control, setFocus, setValue } = form;
	const styles = useThemedStyles(createStyleSheet);
	const selectedCategory = findCategory(categories, useWatch({ control, name: "category" }));

	function renderCategoryChip(category) {
		return (
			<Chip
				key={category}
				role="radio"
				label={category}
				isSelected={category === selectedCategory}
				onPress={() => setValue("category", category, { shouldDirty: true, shouldValidate: true })}
			/>
		);
	}

	return (
		<>
			<FormTextField
				control={control}
				name="name"
				label="Dish name"
				placeholder="As it reads on your menu"
				rules={buildRequiredTextRules("Give the dish a name")}
				maxLength={MAX_ITEM_NAME_LENGTH}
				autoFocus={autoFocus}
				autoComplete="off"
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("priceCents")}
			/>
			<View style={styles.row}>
				<FormPriceField
					control={control}
					name="priceCents"
					label="Price"
					minCents={0}
					style={styles.price}
				/>
				<FormTextField
					control={control}
					name="category"
					label="Category"
					placeholder={categories.length > 0 ? "Pick or type one" : "Such as Mains"}
					rules={buildRequiredTextRules("Enter a category")}
					maxLength={MAX_NAME_LENGTH}
					autoComplete="off"
					selectTextOnFocus
					style={styles.category}
				/>
			</View>
			{categories.length > 0 && (
				<ScrollView
					horizontal
					keyboardShouldPersistTaps="handled"
					showsHorizontalScrollIndicator={false}
					style={styles.chipScrollView}
					contentContainerStyle={styles.chips}
				>
					{categories.map(renderCategoryChip)}
				</ScrollView>
			)}
			<FormTextField
				control={control}
				name="description"
				label="Description (optional)"
				placeholder="What's in it, and what makes it good"
				maxLength={MAX_DESCRIPTION_LENGTH}
				multiline
				minLineCount={2}
			/>
		</>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { flexDirection: "row", gap: spacing.sm },
		price: { flex: 2 },
		category: { flex: 3 },
		chipScrollView: { flexGrow: 0, marginHorizontal: -spacing.page, marginVertical: -spacing.xs },
		chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
	});
}
