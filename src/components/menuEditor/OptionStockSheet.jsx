import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useStockMutation } from "../../hooks/useMenuEditor";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { getErrorMessage } from "../../utils/getErrorMessage";
import BottomSheet from "../modals/BottomSheet";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import StockControl from "./StockControl";

/**
 * @param {object} props
 * @param {import("../../services/api/schema").MenuItemResponse} props.menuItem
 * @param {() => void} props.onHidden The sheet opens on mount. Unmount it from here.
 */
export default function OptionStockSheet({ menuItem, onHidden }) {
	const styles = useThemedStyles(createStyleSheet);
	const [isVisible, setIsVisible] = useState(true);
	// The mutation's own `error` covers only the last of several overlapping changes.
	const [error, setError] = useState(null);
	const stockMutation = useStockMutation(menuItem.restaurantId, { onError: setError });

	function changeStock(optionId, status) {
		setError(null);
		stockMutation.mutate({ menuItemId: menuItem.id, optionId, status });
	}

	function closeSheet() {
		setIsVisible(false);
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title={menuItem.name}
			onClose={closeSheet}
			onHidden={onHidden}
			footer={
				<>
					{error && <Banner tone="danger" message={getErrorMessage(error)} />}
					<Button label="Done" onPress={closeSheet} />
				</>
			}
		>
			{menuItem.modifierGroups.map((group) => (
				<View key={group.options[0].id} style={styles.group}>
					<AppText role="heading" variant="overline" color="textSecondary">
						{group.name}
					</AppText>
					{group.options.map((option) => (
						<View key={option.id} style={styles.option}>
							<AppText variant="bodyStrong">{option.name}</AppText>
							<StockControl
								itemOrOption={option}
								onChange={(status) => changeStock(option.id, status)}
							/>
						</View>
					))}
				</View>
			))}
		</BottomSheet>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		group: { gap: spacing.md, marginBottom: spacing.sm },
		option: { gap: spacing.xs },
	});
}
