import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useOtherOwnedRestaurants } from "../../hooks/useMerchantRestaurants";
import { useModalSequence } from "../../hooks/useModalSequence";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import CopyMenuSheet from "../menuImport/CopyMenuSheet";
import BottomSheet from "../modals/BottomSheet";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * Opens the owner's actions on the whole menu.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").MerchantRestaurantResponse} props.restaurant
 * @param {number} props.categoryCount
 */
export default function MenuToolsButton({ restaurant, categoryCount }) {
	const navigation = useNavigation();
	const styles = useThemedStyles(createStyleSheet);
	const canCopy = useOtherOwnedRestaurants(restaurant.id).length > 0;
	const { activeModal, openModal, closeModal, replaceModal, openPendingModal } = useModalSequence();

	function openScreen(routeName) {
		closeModal();
		navigation.navigate(routeName, { restaurantId: restaurant.id });
	}

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				variant="filled"
				label="Menu tools"
				onPress={() => openModal("tools")}
				style={styles.button}
			/>
			<BottomSheet
				isVisible={activeModal === "tools"}
				title="Menu tools"
				onClose={closeModal}
				onHidden={openPendingModal}
			>
				<ListCard>
					{categoryCount > 1 && (
						<ListRow
							icon="swap-vertical"
							title="Sort categories"
							subtitle="Choose what customers see first"
							onPress={() => openScreen("MenuSort")}
						/>
					)}
					<ListRow
						icon="document-text-outline"
						title="Import a file"
						subtitle="A spreadsheet or a Square export"
						onPress={() => openScreen("MenuImport")}
					/>
					{canCopy && (
						<ListRow
							icon="copy-outline"
							title="Copy another menu"
							subtitle="From a restaurant that you own"
							onPress={() => replaceModal("copy")}
						/>
					)}
				</ListCard>
			</BottomSheet>
			<CopyMenuSheet
				isVisible={activeModal === "copy"}
				restaurant={restaurant}
				onClose={closeModal}
			/>
		</>
	);
}

function createStyleSheet({ radii, sizes }) {
	return StyleSheet.create({
		button: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
	});
}
