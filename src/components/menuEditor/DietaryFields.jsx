import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ALLERGENS } from "../../constants/allergens";
import { DIETARY_BADGES } from "../../constants/dietary";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import Card from "../ui/Card";
import ChipMultiSelect from "../ui/ChipMultiSelect";
import Divider from "../ui/Divider";

export default function DietaryFields({ control }) {
	const styles = useThemedStyles(createStyleSheet);
	const { field: tagsField } = useController({ control, name: "dietaryTags" });
	const { field: allergensField } = useController({ control, name: "allergens" });

	return (
		<Card style={styles.card}>
			<ChipMultiSelect
				label="This dish is"
				options={listChipOptions(DIETARY_BADGES)}
				selectedIds={tagsField.value}
				onChange={tagsField.onChange}
			/>
			<Divider />
			<ChipMultiSelect
				label="It contains"
				options={listChipOptions(ALLERGENS)}
				selectedIds={allergensField.value}
				onChange={allergensField.onChange}
			/>
		</Card>
	);
}

function listChipOptions(tagsById) {
	return Object.entries(tagsById).map(([id, { label, icon }]) => ({ id, label, icon }));
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md, paddingBottom: spacing.md },
	});
}
