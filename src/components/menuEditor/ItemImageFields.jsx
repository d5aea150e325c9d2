import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import PhotoField from "../photos/PhotoField";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import IllustrationSheet from "./IllustrationSheet";

/** The item's photo and illustration. Other props go to PhotoField. */
export default function ItemImageFields({ control, ...photoFieldProps }) {
	const { value: illustration, onChange } = useController({ control, name: "illustration" }).field;
	const [isSheetVisible, setIsSheetVisible] = useState(false);

	function openSheet() {
		Keyboard.dismiss();
		setIsSheetVisible(true);
	}

	function selectIllustration(name) {
		onChange(name);
		setIsSheetVisible(false);
	}

	return (
		<>
			<PhotoField
				label="Photo"
				fallback={<Illustration name={illustration} size={88} style={styles.fallback} />}
				{...photoFieldProps}
			/>
			<ListCard>
				<ListRow
					icon={illustration ? undefined : "color-palette-outline"}
					leading={illustration && <Illustration name={illustration} size={32} />}
					title={illustration ? "Change the illustration" : "Choose an illustration"}
					subtitle="Shown when there's no photo"
					onPress={openSheet}
				/>
			</ListCard>
			<IllustrationSheet
				isVisible={isSheetVisible}
				selectedName={illustration}
				onSelect={selectIllustration}
				onClose={() => setIsSheetVisible(false)}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	fallback: { alignSelf: "center" },
});
